import { useTranslation } from 'react-i18next';
import { AddressField } from '../../components/fields/AddressField';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/Text';
import { useSignUpForm } from '../../hooks/session/useEntryForms';
import type { EntryScreenProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { NewPasswordField } from './NewPasswordField';

export function CreateAccountScreen({ navigation }: EntryScreenProps<'CreateAccount'>) {
  const { t } = useTranslation();
  const form = useSignUpForm(credentials => navigation.navigate('ConfirmAddress', credentials));
  return (
    <Screen
      title={t('auth.createAccount')}
      footer={<SubmitButton form={form} label={t('auth.signUp')} />}
    >
      <Scroll>
        <Text tone="muted">{t('auth.signUpIntro')}</Text>
        <AddressField autoFocus {...form.field('email')} />
        <NewPasswordField
          label={t('auth.password')}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      </Scroll>
    </Screen>
  );
}
