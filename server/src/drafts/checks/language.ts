import type { TextLanguage } from '@shopbell/shared/languages';
import {
  clearLanguageOf,
  detectLanguage,
  isDetectable,
} from '../../common/language/detect-language';
import { blankOut, sentencesOf, type Check } from './text-rules';

const severalScripts: Partial<Record<TextLanguage, string[]>> = {
  ja: ['Hani', 'Hira', 'Kana'],
  ko: ['Hang'],
  'zh-Hans': ['Hani'],
  'zh-Hant': ['Hani'],
  sr: ['Cyrl', 'Latn'],
  uz: ['Latn', 'Cyrl'],
  ku: ['Latn', 'Arab'],
};

/** So alike that a few sentences in one are often taken for another. */
const lookAlikes: TextLanguage[][] = [
  ['hr', 'sr', 'sl'],
  ['da', 'no'],
];

/** The letters of a language, to go inside a character class. */
function lettersOf(lang: TextLanguage): string {
  const scripts = severalScripts[lang] ?? [new Intl.Locale(lang).maximize().script ?? 'Latn'];
  return scripts.map(script => `\\p{scx=${script}}`).join('');
}

/** Latin is never foreign, since every language borrows in it. Nor is one letter, as in (´ω`). */
export function foreignWords(text: string, lang: TextLanguage): string[] {
  const foreignLetter = `(?![${lettersOf(lang)}\\p{sc=Latn}])\\p{L}\\p{M}*`;
  return text.match(new RegExp(`(?:${foreignLetter}){2,}`, 'gu')) ?? [];
}

function isOtherLanguage(prose: string, lang: TextLanguage): boolean {
  const own = prose.match(new RegExp(`(?=\\p{L})[${lettersOf(lang)}]`, 'gu'))?.join('');
  if (!own) return true;
  // Japanese and the two kinds of Chinese are told apart by their characters, at any length.
  if (/\p{sc=Han}/u.test(own) && detectLanguage(own, lang) !== lang) return true;
  const found = isDetectable(lang) ? clearLanguageOf(prose) : undefined;
  if (!found || found === lang) return false;
  return !lookAlikes.some(group => group.includes(found) && group.includes(lang));
}

// Models drift into English, often for one sentence that is too short for the detector alone.
const isEnglish = (sentence: string, lang: TextLanguage) =>
  /\b(thanks?|you|your|the|our|sorry)\b/i.test(sentence) &&
  sentence.split(/\s+/).length > 1 &&
  detectLanguage(sentence, lang) === 'en';

export const wrongLanguage: Check = (text, rules) => {
  const { lang, names, addressee = '', quotable = '', findKeywords } = rules;
  const keywords = findKeywords(text).map(({ start, end }) => text.slice(start, end));
  const prose = blankOut(text, [...names, addressee, ...keywords]);
  const sentences = sentencesOf(prose);
  if (isOtherLanguage(prose, lang)) return sentences[0] ?? text;
  return (
    foreignWords(prose, lang).find(word => !(quotable + addressee).includes(word)) ??
    sentences.find(sentence => lang !== 'en' && isEnglish(sentence, lang))
  );
};
