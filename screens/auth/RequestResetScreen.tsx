import { useTranslation } from 'react-i18next';
import { AddressField } from '../../components/fields/AddressField';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/Text';
import { useResetRequestForm } from '../../hooks/session/useEntryForms';
import type { EntryScreenProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';

export function RequestResetScreen({ navigation, route }: EntryScreenProps<'RequestReset'>) {
  const { t } = useTranslation();
  const form = useResetRequestForm(route.params.email, address =>
    navigation.navigate('NewPassword', address),
  );
  return (
    <Screen
      title={t('auth.reset.title')}
      footer={<SubmitButton form={form} label={t('auth.reset.sendCode')} />}
    >
      <Scroll>
        <Text tone="muted">{t('auth.reset.intro')}</Text>
        <AddressField autoFocus onSubmitEditing={form.submit} {...form.field('email')} />
      </Scroll>
    </Screen>
  );
}
