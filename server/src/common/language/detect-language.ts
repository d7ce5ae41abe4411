import type { TextLanguage } from '@shopbell/shared/languages';
import { hanLanguage } from './han';
import { mainPassage } from './main-script';
import { likeliestLanguage, unmistakableLanguage } from './statistical';

/** In Latin letters. Below the first are "ok" and the letters that draw a face. */
const ENOUGH_TO_GUESS = 4;
const ENOUGH_TO_BE_SURE = 20;

/** The detector has no model of these languages, and takes each for a neighbour. */
// prettier-ignore
const undetectable: TextLanguage[] = [
  'af', 'bs', 'cy', 'ga', 'gl', 'kk', 'mk', 'mn', 'ms', 'mt', 'ne', 'sw', 'uz', 'zu',
];

/** The best guess at a text's language. With too little to tell, it is `fallback`. */
export function detectLanguage(text: string, fallback: TextLanguage): TextLanguage {
  const { words, size, reading } = mainPassage(text);
  if (size < ENOUGH_TO_GUESS) return fallback;
  if (reading === 'han') return hanLanguage(words.join(''), fallback) ?? fallback;
  return reading === 'statistical' ? (likeliestLanguage(words, fallback) ?? fallback) : reading;
}

/** A text's language, only where it leaves no real doubt. */
export function clearLanguageOf(text: string): TextLanguage | undefined {
  const { words, size, reading } = mainPassage(text);
  if (size < ENOUGH_TO_BE_SURE) return undefined;
  if (reading === 'han') return hanLanguage(words.join(''));
  return reading === 'statistical' ? unmistakableLanguage(words) : reading;
}

/** False where text in this language is reported as another, so that a mismatch proves nothing. */
export const isDetectable = (language: TextLanguage) => !undetectable.includes(language);
