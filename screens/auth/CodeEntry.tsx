import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InputFieldProps } from '../../components/fields/InputField';
import { useResendCode, type CodePurpose } from '../../hooks/session/useResendCode';
import { SubmitButton } from '../common/SubmitButton';
import { CodeInput } from './CodeInput';

interface Props extends Omit<InputFieldProps, 'label'> {
  email: string;
  purpose: CodePurpose;
}

export function CodeEntry({ email, purpose, ...field }: Props) {
  const { t } = useTranslation();
  const resend = useResendCode(email, purpose);
  return (
    <View className="gap-1">
      <CodeInput autoFocus {...field} />
      <SubmitButton
        form={resend}
        variant="quiet"
        size="small"
        label={t('auth.code.resend')}
        className="-ml-4 self-start"
      />
    </View>
  );
}
