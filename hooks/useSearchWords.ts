import { useDebounce } from 'use-debounce';

const TYPING_PAUSE = 300;

/** What to ask the server for once typing has paused. Undefined while the box is blank. */
export const useSearchWords = (typed = '') =>
  useDebounce(typed.trim() || undefined, TYPING_PAUSE)[0];
