import { useTranslation } from 'react-i18next';
import { agencyUsersApi, type AgencyUser } from '@shopbell/shared/api/agencies';
import { useAccount } from '../../contexts/AccountContext';
import { useConsoleChange, useMailingChange } from '../../hooks/agency/useConsoleActions';
import { useDirectory } from '../../hooks/agency/useDirectory';
import { useSubject } from '../../hooks/agency/useSubject';
import { ContactSheet } from './ContactSheet';
import { DirectoryPage } from './DirectoryPage';
import { DirectoryRow } from './DirectoryRow';
import { Opened } from './Opened';
import { RemovalDialog } from './RemovalDialog';

export function AgencyUsersScreen() {
  const { t } = useTranslation();
  const ownId = useAccount().user.id;
  const directory = useDirectory(agencyUsersApi.list);
  const invite = useMailingChange(agencyUsersApi.invite);
  const readdress = useMailingChange(agencyUsersApi.readdress);
  const remove = useConsoleChange(agencyUsersApi.remove, t('agency.removal.done'));
  const adding = useSubject();
  const editing = useSubject<AgencyUser>();
  const removing = useSubject<AgencyUser>();

  const row = (user: AgencyUser) => (
    <DirectoryRow
      name={user.email}
      details={user.id === ownId ? [t('agency.users.you')] : []}
      contact={user}
      resend={{
        to: email => readdress.run({ agencyUserId: user.id, email }),
        busy: readdress.busy,
      }}
      onEdit={() => editing.show(user)}
      onRemove={user.id === ownId ? undefined : () => removing.show(user)}
    />
  );

  return (
    <DirectoryPage
      title={t('agency.tabs.Users')}
      directory={directory}
      row={row}
      add={{ label: t('agency.users.add'), onPress: adding.show }}
    >
      <Opened by={adding}>
        {overlay => (
          <ContactSheet
            {...overlay}
            title={t('agency.users.add')}
            contact={null}
            save={email => invite.perform({ email })}
          />
        )}
      </Opened>
      <Opened by={editing}>
        {(overlay, user) => (
          <ContactSheet
            {...overlay}
            title={t('agency.users.edit')}
            contact={user}
            save={email => readdress.perform({ agencyUserId: user.id, email })}
          />
        )}
      </Opened>
      <Opened by={removing}>
        {(overlay, user) => (
          <RemovalDialog
            {...overlay}
            name={user.email}
            message={t(user.invite ? 'agency.users.removeInvited' : 'agency.users.removeJoined')}
            onConfirm={() => remove.run({ agencyUserId: user.id })}
          />
        )}
      </Opened>
    </DirectoryPage>
  );
}
