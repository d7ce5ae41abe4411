import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '@shopbell/shared/api/accounts';
import type { InputFieldProps } from '../../components/fields/InputField';
import { SecretField } from '../../components/fields/SecretField';

export function NewPasswordField(props: InputFieldProps) {
  const { t } = useTranslation();
  return (
    <SecretField
      autoComplete="new-password"
      hint={t('auth.passwordRule', { min: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
}
