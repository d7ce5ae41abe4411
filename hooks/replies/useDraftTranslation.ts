import { useState } from 'react';
import type { ReviewDetail } from '@shopbell/shared/api/replies';
import type { TextLanguage } from '@shopbell/shared/languages';
import type { Watchable } from '../../services/store';
import { useTranslated } from '../reviews/useTranslated';
import { useDisplayLanguage } from '../useDisplayLanguage';
import { useWatched } from '../useWatched';

interface Source {
  text: string;
  to: TextLanguage;
  kept?: string | null;
}

/** A draft's translation, for checking. It stays with the text that it was made from. */
export function useDraftTranslation(
  { id: reviewId, draft }: ReviewDetail,
  shownText: Watchable<string>,
) {
  const displayLanguage = useDisplayLanguage();
  const readable = draft?.translationLang === displayLanguage ? draft : undefined;
  const [{ kept, ...source }, setSource] = useState<Source>({
    text: readable?.translatedFrom ?? '',
    to: displayLanguage,
    kept: readable?.translation,
  });
  const wanted = source.text !== '';
  const translated = useTranslated({ ...source, reviewId }, { wanted, kept });
  const outdated = useWatched(shownText, text => text !== source.text);

  function translateInto(to: TextLanguage) {
    if (outdated || to !== source.to) setSource({ text: shownText.get(), to, kept: null });
    else if (translated.failure) translated.retry();
  }

  return { ...translated, wanted, outdated, translateInto };
}

export type DraftTranslation = ReturnType<typeof useDraftTranslation>;
