import { spellingsOf, type Spelled } from '@shopbell/shared/keywords/matcher';
import type { KeywordEntity } from '../../keywords/entities/keyword.entity';
import { findPhrases, type TextRules } from '../checks/text-rules';

interface KeywordChoice {
  /** No more than may be used: given a choice, a small model takes them all. */
  keywords: string[];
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
  const restOf = (keyword: Spelled) => {
    const lastUse = uses.findIndex(used => used.includes(keyword));
    return lastUse < 0 ? uses.length : lastUse;
  };
  const spelled = (keyword: Spelled) =>
    spellingsOf(keyword).filter(
      spelling => spelling.lang === lang && findPhrases(spelling.text, avoidWords).length === 0,
    );

  const queue = all
    .filter(keyword => keyword.usedInReplies && spelled(keyword).length > 0)
    .sort((one, other) => restOf(other) - restOf(one));
  // One that the model keeps passing over must not hold up the rest, so begin at any other place.
  if (uses[0]?.length === 0) queue.push(...queue.splice(0, reviewText.length % queue.length));
  const keywords = queue
    .sort((one, other) => Number(mentioned.includes(other)) - Number(mentioned.includes(one)))
    .slice(0, keywordCap)
    .flatMap(keyword => spelled(keyword)[0]?.text ?? []);
  // Forbidding a phrase puts it in a small model's mind, so only those it might echo are named.
  const echoes = findKeywords(reviewText).map(({ start, end }) => reviewText.slice(start, end));
  const others = echoes.filter(
    spelling => findPhrases(keywords.join('\n'), [spelling]).length === 0,
  );
  return { keywords, doNotUse: [...new Set([...others, ...avoidWords])] };
}
