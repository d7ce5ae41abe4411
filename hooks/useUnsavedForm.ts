import { useEffect, useEffectEvent } from 'react';
import { noteUnsaved } from '../services/unsavedForms';

/** Has `leaveForms` ask first, for as long as the caller holds unsaved changes. */
export function useUnsavedForm(unsaved: boolean, onDiscard?: () => void): void {
  const discard = useEffectEvent(() => onDiscard?.());
  useEffect(() => (unsaved ? noteUnsaved({ discard: () => discard() }) : undefined), [unsaved]);
}
