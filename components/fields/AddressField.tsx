import { useTranslation } from 'react-i18next';
import { InputField, type InputFieldProps } from './InputField';

export function AddressField(props: Omit<InputFieldProps, 'label'> & { label?: string }) {
  const { t } = useTranslation();
  return (
    <InputField
      label={t('common.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
