import { useMutation } from '@tanstack/react-query';
import type { ArgumentsOf, Endpoint, OutputOf } from '@shopbell/shared/api/endpoint';
import type { CallFailure } from '../../services/callFailure';
import { callApi } from '../../services/http';
import { toast } from '../../services/toast';
import { useRefresh } from './useRefresh';

interface Options<E extends Endpoint> {
  /** The reads that a success makes stale. */
  refreshes?: Endpoint[];
  /** Shown as a toast after a success. */
  doneMessage?: string;
  onSuccess?: (output: OutputOf<E>, args: ArgumentsOf<E>) => unknown;
  /** Takes the place of the toast that `run` shows for a failure. */
  onFailure?: (error: CallFailure) => void;
}

/** Calls an endpoint that changes something. */
export function useAction<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], doneMessage, onSuccess, onFailure }: Options<E> = {},
) {
  const refresh = useRefresh();
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: (args: ArgumentsOf<E>) => callApi(endpoint, args),
    async onSuccess(output, args) {
      await onSuccess?.(output, args);
      if (doneMessage) toast.done(doneMessage);
      void refresh(...refreshes);
    },
  });

  return {
    /** For a button: a failure is shown for you. */
    run: (args: ArgumentsOf<E>) =>
      void mutateAsync(args).catch(
        onFailure ?? (({ reason }: CallFailure) => toast.failed(reason)),
      ),
    /** For a form or a sequence: a failure rejects. */
    perform: mutateAsync,
    busy: isPending,
    error,
    reset,
  };
}
