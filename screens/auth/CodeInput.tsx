import { useTranslation } from 'react-i18next';
import { CODE_DIGITS } from '@shopbell/shared/api/accounts';
import { InputField, type InputFieldProps } from '../../components/fields/InputField';

export function CodeInput(field: Omit<InputFieldProps, 'label'>) {
  const { t } = useTranslation();
  return (
    <InputField
      label={t('auth.code.label', { digits: CODE_DIGITS })}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...field}
    />
  );
}
