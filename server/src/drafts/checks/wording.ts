import type { TextRange } from '@shopbell/shared/keywords/phrases';
import { foreignWords } from './language';
import { blankOut, findPhrases, type Check } from './text-rules';

const quote = (text: string, ranges: TextRange[]) =>
  ranges.map(({ start, end }) => text.slice(start, end)).join(', ') || undefined;

export const tooManyKeywords: Check = (text, { findKeywords, keywordCap }) => {
  const matches = findKeywords(text);
  return matches.length > keywordCap ? quote(text, matches) : undefined;
};

export const switchedOffKeyword: Check = (text, { findKeywords }) => {
  const switchedOff = findKeywords(text).filter(({ keyword }) => !keyword.usedInReplies);
  return quote(text, switchedOff);
};

/** `餃子` in French. A borrowed word such as `ramen` passes, whichever language it is listed under. */
export const foreignKeyword: Check = (text, { findKeywords, lang }) => {
  const foreign = findKeywords(text).filter(
    ({ start, end, langs }) =>
      !langs.includes(lang) && foreignWords(text.slice(start, end), lang).length > 0,
  );
  return quote(text, foreign);
};

export const avoidedWord: Check = (text, { avoidWords, names }) =>
  quote(text, findPhrases(blankOut(text, names), avoidWords));
