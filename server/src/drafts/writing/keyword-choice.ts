import { spellingsOf, type Spelled } from '@shopbell/shared/keywords/matcher';
import type { KeywordEntity } from '../../keywords/entities/keyword.entity';
import { findPhrases, type TextRules } from '../checks/text-rules';

/** A few more than may be used, so that the model can pick one that fits. */
const SPARE_CHOICES = 2;

interface KeywordChoice {
  /** Best first. */
  keywords: string[];
  keywordLimit: number;
  doNotUse: string[];
}

/** Offers the keywords that the review itself mentions, then those that have rested longest. */
export function chooseKeywords(
  all: KeywordEntity[],
  { lang, findKeywords, keywordCap, avoidWords }: TextRules,
  reviewText: string,
  newestReplies: string[],
): KeywordChoice {
  const keywordsIn = (text: string): Spelled[] => findKeywords(text).map(({ keyword }) => keyword);
  const mentioned = keywordsIn(reviewText);
  const uses = newestReplies.map(keywordsIn);
  const priority = (keyword: Spelled) => {
    const lastUse = uses.findIndex(used => used.includes(keyword));
    const rest = lastUse < 0 ? uses.length : lastUse;
    return mentioned.includes(keyword) ? rest + uses.length + 1 : rest;
  };
  const spelled = (keyword: Spelled) =>
    spellingsOf(keyword).flatMap(spelling => (spelling.lang === lang ? [spelling.text] : []));

  const keywords = all
    .filter(({ usedInReplies }) => usedInReplies && keywordCap > 0)
    .sort((one, other) => priority(other) - priority(one))
    .flatMap(keyword => spelled(keyword).slice(0, 1))
    .filter(spelling => findPhrases(spelling, avoidWords).length === 0)
    .slice(0, keywordCap + SPARE_CHOICES);
  // Every spelling counts, so one that the model might echo from the review is named too.
  const echoes = findKeywords(reviewText).map(({ start, end }) => reviewText.slice(start, end));
  const others = [...all.flatMap(spelled), ...echoes].filter(
    spelling => findPhrases(keywords.join('\n'), [spelling]).length === 0,
  );
  return {
    keywords,
    keywordLimit: Math.min(keywordCap, keywords.length),
    doNotUse: [...new Set([...others, ...avoidWords])],
  };
}
