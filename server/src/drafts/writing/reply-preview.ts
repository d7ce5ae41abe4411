import type { DraftProgress } from '@shopbell/shared/api/drafts';
import type { Watcher } from '../../common/http/event-stream';
import type { Commission } from './checked-writer';

/** A token that is still arriving, or whose honorific may be. */
const UNSETTLED_END = /\{[^}]*(\}(\}.{0,3})?)?$/s;

/** Passes the model's text on as it arrives, with the name's token already filled in. */
export function previewFor(
  { signal, report }: Watcher<DraftProgress>,
  withName: (text: string) => string,
): Pick<Commission, 'signal' | 'onText' | 'onRetry'> {
  let received = '';
  let shown = '';
  const clear = () => {
    shown = '';
    report({ kind: 'restart' });
  };
  return {
    signal,
    onText: piece => {
      received += piece;
      const settled = withName(received.replace(UNSETTLED_END, ''));
      if (!settled.startsWith(shown)) clear();
      if (settled !== shown) report({ kind: 'text', text: settled.slice(shown.length) });
      shown = settled;
    },
    onRetry: () => {
      received = '';
      clear();
    },
  };
}
