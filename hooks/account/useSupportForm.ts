import { useTranslation } from 'react-i18next';
import { accountSettingsApi, SupportMessageInput } from '@shopbell/shared/api/account-settings';
import { useAction } from '../api/useAction';
import { useForm } from '../api/useForm';

export function useSupportForm() {
  const { t } = useTranslation();
  const send = useAction(accountSettingsApi.contactSupport, {
    doneMessage: t('account.contact.sent'),
  });
  const form = useForm({
    shape: SupportMessageInput,
    initialValues: { message: '' },
    async submit(input) {
      await send.perform(input);
      form.reset();
    },
  });
  return form;
}
