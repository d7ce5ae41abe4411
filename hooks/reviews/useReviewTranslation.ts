import { useState } from 'react';
import type { TextLanguage } from '@shopbell/shared/languages';
import { useDisplayLanguage } from '../useDisplayLanguage';
import type { KnownReview } from './useReview';
import { useTranslated } from './useTranslated';

/** A review's text in the display language, or in any other that the person picks. */
export function useReviewTranslation({
  id,
  text,
  lang,
  translation,
  translationLang,
}: KnownReview) {
  const displayLanguage = useDisplayLanguage();
  const [picked, translateInto] = useState<TextLanguage>();
  const to = picked ?? displayLanguage;
  const isForeign = to !== lang;
  const translated = useTranslated(
    // The server keeps one translation of a review, which a passing look must not displace.
    { text, to, reviewId: to === displayLanguage ? id : undefined },
    {
      // Until the detail has loaded, nobody knows whether one is kept.
      wanted: isForeign && translation !== undefined,
      kept: translationLang === to ? translation : null,
    },
  );
  return { translated: isForeign ? translated : undefined, translateInto };
}
