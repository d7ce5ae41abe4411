import { useTranslation } from 'react-i18next';
import { AddressField } from '../../components/fields/AddressField';
import { Scroll } from '../../components/layout/Scroll';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useJoinForm } from '../../hooks/session/useEntryForms';
import { CodeInput } from '../auth/CodeInput';
import { NewPasswordField } from '../auth/NewPasswordField';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';

export function AcceptInviteScreen() {
  const { t } = useTranslation();
  const form = useJoinForm();
  return (
    <Screen
      title={t('invites.join.title')}
      footer={<SubmitButton form={form} label={t('invites.join.submit')} />}
    >
      <Scroll>
        <Text tone="muted">{t('invites.join.intro')}</Text>
        <AddressField autoFocus {...form.field('email')} />
        <CodeInput {...form.field('code')} />
        <NewPasswordField
          label={t('auth.reset.newPassword')}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
        <Notice message={t('invites.join.hasAccount')} />
      </Scroll>
    </Screen>
  );
}
