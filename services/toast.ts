import { createStore } from './store';

export const shownToast = createStore<{ kind: 'done' | 'failed'; message: string } | null>(null);

/** Brief feedback after an action. */
export const toast = {
  done: (message: string) => shownToast.set({ kind: 'done', message }),
  failed: (message: string) => shownToast.set({ kind: 'failed', message }),
};
