import { useTranslation } from 'react-i18next';
import { staffApi } from '@shopbell/shared/api/staff';
import { useAction } from '../api/useAction';

export function useStaffActions() {
  const { t } = useTranslation();
  const refreshes = [staffApi.list];
  return {
    resend: useAction(staffApi.resendInvite, { refreshes, doneMessage: t('invites.sent') }),
    remove: useAction(staffApi.remove, { refreshes, doneMessage: t('staff.remove.done') }),
  };
}
