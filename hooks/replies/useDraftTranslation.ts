import { useState } from 'react';
import type { ReviewDetail } from '@shopbell/shared/api/replies';
import type { TextLanguage } from '@shopbell/shared/languages';
import { useTranslated } from '../reviews/useTranslated';
import { useDisplayLanguage } from '../useDisplayLanguage';

interface Source {
  text: string;
  to: TextLanguage;
  kept?: string | null;
}

/** A draft's translation, for checking. It stays with the text that it was made from. */
export function useDraftTranslation({ id: reviewId, draft }: ReviewDetail, shownText: string) {
  const displayLanguage = useDisplayLanguage();
  const readable = draft?.translationLang === displayLanguage ? draft : undefined;
  const [{ kept, ...source }, setSource] = useState<Source>({
    text: readable?.translatedFrom ?? '',
    to: displayLanguage,
    kept: readable?.translation,
  });
  const wanted = source.text !== '';
  const translated = useTranslated({ ...source, reviewId }, { wanted, kept });
  const outdated = source.text !== shownText;

  function translateInto(to: TextLanguage) {
    if (outdated || to !== source.to) setSource({ text: shownText, to, kept: null });
    else if (translated.failure) translated.retry();
  }

  return { ...translated, wanted, outdated, translateInto };
}

export type DraftTranslation = ReturnType<typeof useDraftTranslation>;
