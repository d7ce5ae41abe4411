import { useTranslation } from 'react-i18next';
import { NewKeywordInput } from '@shopbell/shared/api/keywords';
import { InputField } from '../../components/fields/InputField';
import { useShop } from '../../contexts/ShopsContext';
import { useForm } from '../../hooks/api/useForm';
import { useAddKeyword } from '../../hooks/keywords/useKeywordChanges';
import { OnlineButton } from '../common/OnlineButton';
import { UnsavedGuard } from '../common/UnsavedGuard';

export function NewKeywordForm() {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const add = useAddKeyword();
  const form = useForm({
    shape: NewKeywordInput,
    initialValues: { text: '' },
    async submit(input) {
      await add.perform({ ...input, shopId });
      form.reset();
    },
  });
  const text = form.field('text');

  return (
    <>
      <InputField
        {...text}
        label={t('keywords.add.label')}
        placeholder={t('keywords.add.example')}
        error={text.error ?? form.failure}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        trailing={
          <OnlineButton
            label={t('common.add')}
            variant="quiet"
            size="small"
            busy={form.busy}
            onPress={form.submit}
          />
        }
      />
      <UnsavedGuard when={form.changed} />
    </>
  );
}
