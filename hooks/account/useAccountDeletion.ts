import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  accountSettingsApi,
  accountSettingsErrors,
  DeletionInput,
} from '@shopbell/shared/api/account-settings';
import type { CallFailure } from '../../services/callFailure';
import { useAction } from '../api/useAction';
import { useForm } from '../api/useForm';
import { useClearDevice } from '../session/useClearDevice';

/** The server says which shops would go, so the second question never rests on a stale list. */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const [shopNames, setShopNames] = useState<string[]>([]);
  const [asking, setAsking] = useState(false);
  const outcome = { onSuccess: useClearDevice(), doneMessage: t('account.deletion.done') };
  const deletion = useAction(accountSettingsApi.deleteAccount, outcome);
  const withShops = useAction(accountSettingsApi.deleteAccount, outcome);

  const form = useForm({
    shape: DeletionInput,
    initialValues: { email: '' },
    submit: input =>
      deletion.perform(input).catch((error: CallFailure) => {
        if (!error.is(accountSettingsErrors.shops_would_go)) throw error;
        setShopNames(error.details as string[]);
        setAsking(true);
      }),
  });

  return {
    form: {
      ...form,
      busy: form.busy || withShops.busy,
      failure: form.failure ?? withShops.error?.reason,
    },
    shopNames,
    asking,
    cancel: () => setAsking(false),
    confirm: () => withShops.run({ ...form.values, confirmed: true }),
  };
}
