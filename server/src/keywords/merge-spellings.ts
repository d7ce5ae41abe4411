import { MAX_SPELLINGS, type Spelling } from '@shopbell/shared/api/keywords';
import { foldKeyword } from '@shopbell/shared/keywords/fold';
import type { Spelled } from '@shopbell/shared/keywords/matcher';
import { twinOfAny } from './twins';

/** Fills the languages that a person has left open with the model's proposals. */
export function mergeSpellings(
  keyword: Spelled,
  proposals: Spelling[],
  others: Spelled[],
): Pick<Spelled, 'lang' | 'spellings'> {
  const isTwin = twinOfAny(others);
  const open = proposals.filter(
    ({ lang, text }) => !keyword.spellings.some(each => each.lang === lang) && !isTwin(text),
  );
  // The keyword's own language was only presumed. It is one in which the model left it as it was.
  const unchanged = open.filter(({ text }) => foldKeyword(text) === foldKeyword(keyword.text));
  const { lang } = unchanged.find(each => each.lang === keyword.lang) ?? unchanged[0] ?? keyword;
  const added = open.filter(each => each.lang !== lang);
  return { lang, spellings: [...keyword.spellings, ...added].slice(0, MAX_SPELLINGS) };
}
