import { useState } from 'react';
import { Voice } from '@shopbell/shared/api/voice';
import { useForm } from '../api/useForm';
import type { VoiceSettings } from './useReplySettings';

/** Edits one typed part of the voice in a sheet. `partOf` picks that part from the checked form. */
export function useVoiceForm(
  { voice, submit }: VoiceSettings,
  partOf: (checked: Voice) => Partial<Voice>,
) {
  const [open, setOpen] = useState(false);
  const form = useForm({
    shape: Voice,
    initialValues: voice,
    async submit(checked) {
      await submit(partOf(checked));
      setOpen(false);
    },
  });
  return {
    sheet: { form, open, onClose: () => setOpen(false) },
    edit: (start?: Partial<Voice>) => {
      form.reset({ ...voice, ...start });
      setOpen(true);
    },
  };
}
