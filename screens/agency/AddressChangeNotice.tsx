import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { CODE_DIGITS } from '@shopbell/shared/api/accounts';
import { AddressCodeInput } from '@shopbell/shared/api/agencies';
import { InputField } from '../../components/fields/InputField';
import { Notice } from '../../components/Notice';
import type { OverlayProps } from '../../components/overlays/Overlay';
import { useAddressChange } from '../../hooks/agency/useAddressChange';
import { useSubject } from '../../hooks/agency/useSubject';
import { useForm } from '../../hooks/api/useForm';
import { FormSheet } from '../common/FormSheet';
import { OnlineButton } from '../common/OnlineButton';
import { Opened } from './Opened';

/** Puts an agency's request for a new login address before the account's holder. */
export function AddressChangeNotice() {
  const { t } = useTranslation();
  const { requested, confirm, decline } = useAddressChange();
  const confirming = useSubject();
  if (!requested) return null;
  return (
    <Notice
      mood="brand"
      icon={Mail}
      title={t('agency.addressChange.title')}
      message={t('agency.addressChange.message', { ...requested })}
    >
      <OnlineButton
        size="small"
        label={t('agency.addressChange.enterCode')}
        onPress={confirming.show}
      />
      <OnlineButton
        variant="secondary"
        size="small"
        label={t('agency.addressChange.decline')}
        busy={decline.busy}
        onPress={() => decline.run({})}
      />
      <Opened by={confirming}>
        {overlay => <CodeSheet {...overlay} email={requested.email} confirm={confirm.perform} />}
      </Opened>
    </Notice>
  );
}

interface CodeSheetProps extends OverlayProps {
  email: string;
  confirm: (input: AddressCodeInput) => Promise<unknown>;
}

function CodeSheet({ email, confirm, ...overlay }: CodeSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    shape: AddressCodeInput,
    initialValues: { code: '' },
    submit: input => confirm(input).then(overlay.onClose),
  });
  return (
    <FormSheet
      {...overlay}
      form={form}
      title={t('agency.addressChange.title')}
      submitLabel={t('agency.addressChange.confirm')}
    >
      <InputField
        label={t('auth.code.label', { digits: CODE_DIGITS })}
        hint={t('agency.addressChange.codeHint', { email })}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.field('code')}
      />
    </FormSheet>
  );
}
