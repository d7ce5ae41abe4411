import { useTranslation } from 'react-i18next';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { addressChangeApi, agencyUsersApi } from '@shopbell/shared/api/agencies';
import { useAccount } from '../../contexts/AccountContext';
import { useAction } from '../api/useAction';
import { useEndpoint } from '../api/useEndpoint';

const refreshes = [addressChangeApi.read, accountsApi.me, agencyUsersApi.list];

/** The new address that an agency has asked this user to confirm, if any. */
export function useAddressChange() {
  const { t } = useTranslation();
  const { data } = useEndpoint(addressChangeApi.read, {}, { enabled: !useAccount().proxy });
  return {
    requested: data?.requested,
    confirm: useAction(addressChangeApi.confirm, {
      refreshes,
      doneMessage: t('agency.addressChange.changed'),
    }),
    decline: useAction(addressChangeApi.decline, {
      refreshes,
      doneMessage: t('agency.contact.unchanged'),
    }),
  };
}
