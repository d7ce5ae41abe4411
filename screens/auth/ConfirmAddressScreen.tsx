import { useTranslation } from 'react-i18next';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/Text';
import { useConfirmationForm } from '../../hooks/session/useEntryForms';
import type { EntryScreenProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { CodeEntry } from './CodeEntry';

export function ConfirmAddressScreen({ route: { params } }: EntryScreenProps<'ConfirmAddress'>) {
  const { t } = useTranslation();
  const form = useConfirmationForm(params);
  return (
    <Screen
      title={t('auth.confirm.title')}
      footer={<SubmitButton form={form} label={t('auth.confirm.submit')} />}
    >
      <Scroll>
        <Text tone="muted">{t('auth.confirm.intro', { email: params.email })}</Text>
        <CodeEntry
          email={params.email}
          purpose="confirm"
          onSubmitEditing={form.submit}
          {...form.field('code')}
        />
      </Scroll>
    </Screen>
  );
}
