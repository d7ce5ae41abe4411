import { useDebounce } from 'use-debounce';
import type { Localized } from '@shopbell/shared/languages';
import { useDisplayLanguage } from '../useDisplayLanguage';

const TYPING_PAUSE = 700;

/** A field's problem, once typing has paused: `1,` is only on its way to `1,200`. */
export function useSettledProblem(text: string, problem: Localized | undefined) {
  const language = useDisplayLanguage();
  const [refusedText] = useDebounce(problem ? text : null, TYPING_PAUSE);
  return refusedText === null ? undefined : problem?.[language];
}
