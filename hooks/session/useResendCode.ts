import { useTranslation } from 'react-i18next';
import { accountsApi, AddressInput } from '@shopbell/shared/api/accounts';
import { callApi } from '../../services/http';
import { toast } from '../../services/toast';
import { useForm } from '../api/useForm';

const senders = { confirm: accountsApi.resendCode, reset: accountsApi.requestReset };

export type CodePurpose = keyof typeof senders;

export function useResendCode(email: string, purpose: CodePurpose) {
  const { t } = useTranslation();
  return useForm({
    shape: AddressInput,
    initialValues: { email },
    async submit(address) {
      await callApi(senders[purpose], address);
      toast.done(t('auth.code.resent'));
    },
  });
}
