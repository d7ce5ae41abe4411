import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { isBlank } from '@shopbell/shared/text';
import { InputField } from '../../../components/fields/InputField';
import { Page } from '../../../components/layout/Page';
import { Scroll } from '../../../components/layout/Scroll';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../contexts/AccountContext';
import { useSupportForm } from '../../../hooks/account/useSupportForm';
import { SubmitButton } from '../../common/SubmitButton';
import { UnsavedGuard } from '../../common/UnsavedGuard';

export function ContactSettings() {
  const { t } = useTranslation();
  const { email } = useAccount().user;
  const form = useSupportForm();
  return (
    <Page footer={<SubmitButton form={form} icon={Send} label={t('account.contact.send')} />}>
      <Scroll>
        <Text tone="muted">{t('account.contact.intro', { email })}</Text>
        <InputField multiline label={t('account.contact.message')} {...form.field('message')} />
      </Scroll>
      <UnsavedGuard when={!isBlank(form.values.message)} />
    </Page>
  );
}
