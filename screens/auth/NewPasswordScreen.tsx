import { useTranslation } from 'react-i18next';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/Text';
import { useNewPasswordForm } from '../../hooks/session/useEntryForms';
import type { EntryScreenProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { CodeEntry } from './CodeEntry';
import { NewPasswordField } from './NewPasswordField';

export function NewPasswordScreen({ route }: EntryScreenProps<'NewPassword'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useNewPasswordForm(email);
  return (
    <Screen
      title={t('auth.reset.title')}
      footer={<SubmitButton form={form} label={t('auth.reset.submit')} />}
    >
      <Scroll>
        <Text tone="muted">{t('auth.reset.codeSent', { email })}</Text>
        <CodeEntry email={email} purpose="reset" {...form.field('code')} />
        <NewPasswordField
          label={t('auth.reset.newPassword')}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      </Scroll>
    </Screen>
  );
}
