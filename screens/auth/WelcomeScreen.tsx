import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { displayName } from '../../app.json';
import { BrandMark } from '../../components/BrandMark';
import { CapsuleButton } from '../../components/CapsuleButton';
import { AddressField } from '../../components/fields/AddressField';
import { SecretField } from '../../components/fields/SecretField';
import { Page } from '../../components/layout/Page';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/Text';
import { useLogInForm } from '../../hooks/session/useEntryForms';
import type { EntryScreenProps } from '../../navigation/types';
import { LanguageChip } from '../common/LanguageChoice';
import { SubmitButton } from '../common/SubmitButton';

export function WelcomeScreen({ navigation }: EntryScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const form = useLogInForm(credentials => navigation.navigate('ConfirmAddress', credentials));
  return (
    <Page>
      <Scroll>
        <View className="items-end pt-1">
          <LanguageChip />
        </View>
        <View className="grow justify-end gap-3 pb-3">
          <View className="flex-row flex-wrap items-center gap-3.5">
            <BrandMark size={56} />
            <Text role="heading" variant="hero">
              {displayName}
            </Text>
          </View>
          <Text tone="muted">{t('auth.tagline')}</Text>
        </View>
        <AddressField {...form.field('email')} />
        <SecretField
          label={t('auth.password')}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
        <View className="mt-1 gap-2">
          <SubmitButton form={form} label={t('auth.logIn')} />
          <CapsuleButton
            variant="quiet"
            size="small"
            label={t('auth.forgot')}
            onPress={() => navigation.navigate('RequestReset', { email: form.values.email })}
          />
        </View>
        <View className="grow justify-end gap-2">
          <CapsuleButton
            variant="secondary"
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('CreateAccount')}
          />
          <CapsuleButton
            variant="quiet"
            size="small"
            label={t('invites.haveOne')}
            onPress={() => navigation.navigate('AcceptInvite')}
          />
        </View>
      </Scroll>
    </Page>
  );
}
