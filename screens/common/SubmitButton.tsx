import type { CapsuleButtonProps } from '../../components/CapsuleButton';
import { Notice } from '../../components/Notice';
import { OnlineButton } from './OnlineButton';

interface Props extends Omit<CapsuleButtonProps, 'onPress' | 'busy'> {
  form: { submit: () => void; busy: boolean; failure?: string };
}

/** A form's button, under the reason why its last attempt failed. */
export function SubmitButton({ form, ...button }: Props) {
  return (
    <>
      {form.failure ? <Notice mood="danger" message={form.failure} /> : null}
      <OnlineButton {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
