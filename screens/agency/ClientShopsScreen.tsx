import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { clientShopsApi, type ClientShop } from '@shopbell/shared/api/agencies';
import { CapsuleButton } from '../../components/CapsuleButton';
import { useConsoleChange, useMailingChange } from '../../hooks/agency/useConsoleActions';
import { useDirectory } from '../../hooks/agency/useDirectory';
import { useStartProxy } from '../../hooks/agency/useProxy';
import { useSubject } from '../../hooks/agency/useSubject';
import { OnlineButton } from '../common/OnlineButton';
import { EditShopSheet, NewShopSheet } from './ClientShopSheets';
import { ContactSheet } from './ContactSheet';
import { DirectoryPage } from './DirectoryPage';
import { DirectoryRow } from './DirectoryRow';
import { Opened } from './Opened';
import { RemovalDialog } from './RemovalDialog';
import { ShopStanding } from './ShopStanding';

export function ClientShopsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory(clientShopsApi.list);
  const proxy = useStartProxy();
  const readdress = useMailingChange(clientShopsApi.readdress);
  const remove = useConsoleChange(clientShopsApi.remove, t('agency.removal.done'));
  const adding = useSubject();
  const editing = useSubject<ClientShop>();
  const editingOwner = useSubject<ClientShop>();
  const removing = useSubject<ClientShop>();

  const row = (shop: ClientShop) => (
    <DirectoryRow
      name={shop.name}
      details={[shop.owner?.email ?? t('agency.shops.noOwner'), shop.subAgencyName]}
      badges={<ShopStanding shop={shop} />}
      contact={shop.owner}
      resend={{ to: email => readdress.run({ shopId: shop.id, email }), busy: readdress.busy }}
      onEdit={() => editing.show(shop)}
      onRemove={() => removing.show(shop)}
      actions={
        <>
          <OnlineButton
            variant="accent"
            size="small"
            label={t('agency.proxy.start')}
            disabled={proxy.busy}
            onPress={() => proxy.start(shop.id)}
          />
          <OnlineButton
            variant="quiet"
            size="small"
            label={t('agency.shops.owner')}
            onPress={() => editingOwner.show(shop)}
          />
          <CapsuleButton
            variant="quiet"
            size="small"
            label={t('agency.shops.staff')}
            onPress={() => navigation.navigate('Staff', { shopId: shop.id })}
          />
        </>
      }
    />
  );

  return (
    <DirectoryPage
      title={t('agency.tabs.Shops')}
      directory={directory}
      row={row}
      empty={{
        icon: Store,
        title: t('agency.shops.emptyTitle'),
        message: t('agency.shops.emptyMessage'),
      }}
      add={{ label: t('agency.shops.add'), onPress: adding.show }}
    >
      <Opened by={adding}>{overlay => <NewShopSheet {...overlay} />}</Opened>
      <Opened by={editing}>{(overlay, shop) => <EditShopSheet {...overlay} shop={shop} />}</Opened>
      <Opened by={editingOwner}>
        {(overlay, { id, owner }) => (
          <ContactSheet
            {...overlay}
            title={t('agency.shops.editOwner')}
            contact={owner}
            save={email => readdress.perform({ shopId: id, email })}
          />
        )}
      </Opened>
      <Opened by={removing}>
        {(overlay, { id, name, ownerId }) => (
          <RemovalDialog
            {...overlay}
            name={name}
            message={t(ownerId ? 'agency.shops.removeOwned' : 'agency.shops.removeOwnerless')}
            onConfirm={() => remove.run({ shopId: id })}
          />
        )}
      </Opened>
    </DirectoryPage>
  );
}
