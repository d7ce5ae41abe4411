import { keywordErrors } from '@shopbell/shared/api/keywords';
import { foldKeyword } from '@shopbell/shared/keywords/fold';
import { spellingsOf, type Spelled } from '@shopbell/shared/keywords/matcher';
import { AppError } from '../common/app-error';

/** Gives a test for text that the matcher could not tell from one of these keywords. */
export function twinOfAny(keywords: Spelled[]): (text: string) => boolean {
  const taken = new Set(keywords.flatMap(spellingsOf).map(({ text }) => foldKeyword(text)));
  return text => taken.has(foldKeyword(text));
}

/** Each match must belong to one keyword, and each language must have one spelling to use. */
export function assertDistinct(keyword: Spelled, others: Spelled[]): void {
  const isTwin = twinOfAny(others);
  spellingsOf(keyword).forEach(({ lang, text }, index, all) => {
    const path = index === 0 ? '' : `spellings.${index - 1}.`;
    if (isTwin(text)) throw AppError.onField(`${path}text`, keywordErrors.keyword_exists);
    if (all.findIndex(spelling => spelling.lang === lang) < index) {
      throw AppError.onField(`${path}lang`, keywordErrors.language_already_spelled);
    }
  });
}
