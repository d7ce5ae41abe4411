import { Spelling } from '@shopbell/shared/api/keywords';
import { checkInput } from '@shopbell/shared/input/check-input';
import type { TextLanguage } from '@shopbell/shared/languages';
import { countCharacters } from '@shopbell/shared/text';
import { isInItsScript } from './keyword-language';

/** Keeps what a person could have entered, tidied alike, and drops what was left untranslated. */
export function wellWritten(proposals: { lang: TextLanguage; text?: string }[]): Spelling[] {
  return proposals.flatMap(proposal => {
    const checked = checkInput(Spelling, proposal);
    return checked.ok && isInItsScript(checked.value) ? [checked.value] : [];
  });
}

/** More than one word. A lone character is none, so `ラーメン屋` and `京都市` are no phrases. */
export function isPhrase({ lang, text }: Spelling): boolean {
  const segments = [...new Intl.Segmenter(lang, { granularity: 'word' }).segment(text)];
  return segments.filter(each => each.isWordLike && countCharacters(each.segment) > 1).length > 1;
}
