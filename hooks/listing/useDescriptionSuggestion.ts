import { useState } from 'react';
import { listingApi } from '@shopbell/shared/api/listing';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';

/** The suggestion waits beside the editor, where it cannot replace what is being typed. */
export function useDescriptionSuggestion() {
  const shopId = useShop().id;
  const [text, setText] = useState<string>();
  const { run, busy } = useAction(listingApi.suggestDescription, {
    onSuccess: suggestion => setText(suggestion.text),
  });
  return { text, busy, ask: () => run({ shopId }), dismiss: () => setText(undefined) };
}
