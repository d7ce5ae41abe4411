import { useTranslation } from 'react-i18next';
import { accountSettingsApi } from '@shopbell/shared/api/account-settings';
import { MAX_PAGE_SIZE } from '@shopbell/shared/api/page';
import { useAction } from '../api/useAction';
import { useEndpoint } from '../api/useEndpoint';

export function useDevices() {
  const { t } = useTranslation();
  return {
    query: useEndpoint(accountSettingsApi.devices, { limit: MAX_PAGE_SIZE }),
    logOutOthers: useAction(accountSettingsApi.logOutOthers, {
      refreshes: [accountSettingsApi.devices],
      doneMessage: t('account.devices.done'),
    }),
  };
}
