import { createStore } from './store';

interface UnsavedForm {
  discard: () => void;
}

const forms = new Set<UnsavedForm>();

/** What happens once the person agrees to discard their changes. Null while nothing is asked. */
export const afterDiscarding = createStore<(() => void) | null>(null);

export const hasUnsavedForms = (): boolean => forms.size > 0;

/** Counts a form as unsaved until the returned function is called. */
export function noteUnsaved(form: UnsavedForm): () => void {
  forms.add(form);
  return () => {
    forms.delete(form);
    if (!hasUnsavedForms()) afterDiscarding.set(null);
  };
}

/** For whatever swaps the shop or the navigator, which closes every screen without a navigation event. */
export function leaveForms(swap: () => void): void {
  if (!hasUnsavedForms()) return swap();
  afterDiscarding.set(() => {
    forms.forEach(form => form.discard());
    swap();
  });
}
