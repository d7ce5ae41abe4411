import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArgumentsOf, Endpoint, OutputOf } from '@shopbell/shared/api/endpoint';
import type { CallFailure } from '../../services/callFailure';
import { callApi } from '../../services/http';
import { toast } from '../../services/toast';

/** For a setting that saves as it is changed. Quick changes reach the server in their order. */
export function useInstantSave<E extends Endpoint>(
  endpoint: E,
  onSaved: (output: OutputOf<E>) => unknown,
) {
  const { t } = useTranslation();
  const [unsaved, setUnsaved] = useState<ArgumentsOf<E>>();
  const { mutateAsync } = useMutation({
    scope: { id: endpoint.path },
    mutationFn: (args: ArgumentsOf<E>) => callApi(endpoint, args),
    async onSuccess(output) {
      await onSaved(output);
      toast.done(t('common.saved'));
    },
  });

  return {
    /** The latest change while it is on its way, for the control to show at once. */
    unsaved,
    /** For a control: a failure is shown, and the control falls back to what is saved. */
    run(args: ArgumentsOf<E>) {
      setUnsaved(args);
      void mutateAsync(args)
        .catch(({ reason }: CallFailure) => toast.failed(reason))
        .finally(() => setUnsaved(latest => (latest === args ? undefined : latest)));
    },
    /** For a form: a failure rejects. */
    perform: mutateAsync,
  };
}
