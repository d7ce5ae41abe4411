import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { DraftRequestInput } from '@shopbell/shared/api/drafts';
import { InputField } from '../../../components/fields/InputField';
import type { OverlayProps } from '../../../components/overlays/Overlay';
import { Sheet } from '../../../components/overlays/Sheet';
import { useForm } from '../../../hooks/api/useForm';
import type { Draft } from '../../../hooks/replies/useDraft';
import { useLanguageNames } from '../../../hooks/useLanguageNames';
import { useUnsavedForm } from '../../../hooks/useUnsavedForm';
import { SubmitButton } from '../../common/SubmitButton';

export function InstructionSheet({ draft, ...overlay }: OverlayProps & { draft: Draft }) {
  const { t } = useTranslation();
  const { nameOf } = useLanguageNames();
  const form = useForm({
    shape: DraftRequestInput,
    initialValues: { instruction: '' },
    submit({ instruction }): Promise<void> {
      draft.write({ instruction });
      overlay.onClose();
      form.reset();
      return Promise.resolve();
    },
  });
  useUnsavedForm(overlay.open && form.changed);

  return (
    <Sheet
      {...overlay}
      title={t('reply.instruction.open')}
      footer={<SubmitButton form={form} icon={Sparkles} label={t('reply.instruction.submit')} />}
    >
      <InputField
        {...form.field('instruction')}
        multiline
        autoFocus
        label={t('reply.instruction.label')}
        placeholder={t('reply.instruction.example')}
        hint={t('reply.instruction.hint', { language: nameOf(draft.lang) })}
      />
    </Sheet>
  );
}
