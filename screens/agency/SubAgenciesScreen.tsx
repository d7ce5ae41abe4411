import Network from 'lucide-react-native/icons/network';
import { useTranslation } from 'react-i18next';
import { agenciesApi, type SubAgency } from '@shopbell/shared/api/agencies';
import { useConsoleChange, useMailingChange } from '../../hooks/agency/useConsoleActions';
import { useDirectory } from '../../hooks/agency/useDirectory';
import { useSubject } from '../../hooks/agency/useSubject';
import { OnlineButton } from '../common/OnlineButton';
import { ContactSheet } from './ContactSheet';
import { DirectoryPage } from './DirectoryPage';
import { DirectoryRow } from './DirectoryRow';
import { Opened } from './Opened';
import { RemovalDialog } from './RemovalDialog';
import { EditSubAgencySheet, NewSubAgencySheet } from './SubAgencySheets';

export function SubAgenciesScreen() {
  const { t } = useTranslation();
  const directory = useDirectory(agenciesApi.list);
  const readdress = useMailingChange(agenciesApi.readdress);
  const remove = useConsoleChange(agenciesApi.remove, t('agency.removal.done'));
  const adding = useSubject();
  const editing = useSubject<SubAgency>();
  const inviting = useSubject<SubAgency>();
  const removing = useSubject<SubAgency>();

  const row = (agency: SubAgency) => (
    <DirectoryRow
      name={agency.name}
      details={[
        t('agency.subAgencies.shopCount', { count: agency.shopCount }),
        agency.firstUser?.email ?? t('agency.subAgencies.userCount', { count: agency.userCount }),
      ]}
      contact={agency.firstUser}
      resend={{
        to: email => readdress.run({ subAgencyId: agency.id, email }),
        busy: readdress.busy,
      }}
      onEdit={() => editing.show(agency)}
      onRemove={() => removing.show(agency)}
      actions={
        agency.userCount === 0 && (
          <OnlineButton
            variant="secondary"
            size="small"
            label={t(`agency.subAgencies.${agency.firstUser ? 'readdress' : 'invite'}`)}
            onPress={() => inviting.show(agency)}
          />
        )
      }
    />
  );

  return (
    <DirectoryPage
      title={t('agency.tabs.SubAgencies')}
      directory={directory}
      row={row}
      empty={{
        icon: Network,
        title: t('agency.subAgencies.emptyTitle'),
        message: t('agency.subAgencies.emptyMessage'),
      }}
      add={{ label: t('agency.subAgencies.add'), onPress: adding.show }}
    >
      <Opened by={adding}>{overlay => <NewSubAgencySheet {...overlay} />}</Opened>
      <Opened by={editing}>
        {(overlay, agency) => <EditSubAgencySheet {...overlay} agency={agency} />}
      </Opened>
      <Opened by={inviting}>
        {(overlay, { id, firstUser }) => (
          <ContactSheet
            {...overlay}
            title={t('agency.subAgencies.invite')}
            contact={firstUser}
            save={email => readdress.perform({ subAgencyId: id, email })}
          />
        )}
      </Opened>
      <Opened by={removing}>
        {(overlay, { id, name }) => (
          <RemovalDialog
            {...overlay}
            name={name}
            message={t('agency.subAgencies.removeMessage')}
            onConfirm={() => remove.run({ subAgencyId: id })}
          />
        )}
      </Opened>
    </DirectoryPage>
  );
}
