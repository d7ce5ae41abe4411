import { useMemo } from 'react';
import { compileKeywords } from '@shopbell/shared/keywords/matcher';
import { useShop } from '../../contexts/ShopsContext';
import { useVoice } from '../voice/useVoice';
import { useKeywords } from './useKeywords';

/** What `KeywordEditor` needs in order to count a reply's keywords as the server does. */
export function useReplyKeywords() {
  const { name, keywordLevel } = useShop();
  const keywords = useKeywords().data;
  const signature = useVoice().data?.signature ?? '';
  const matcher = useMemo(
    () => compileKeywords(keywords ?? [], [name, signature]),
    [keywords, name, signature],
  );
  return { matcher, level: keywordLevel };
}
