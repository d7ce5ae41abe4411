import { eld } from 'eld/medium';
import { matchTextLanguage, type TextLanguage } from '@shopbell/shared/languages';
import { hanLanguage } from './han';
import { mainPassage, type Passage } from './main-script';

/** Sizes of a passage. Below the first are "ok" and the letters in a face such as ¯\_(ツ)_/¯. */
const ENOUGH_TO_GUESS = 4;
const ENOUGH_TO_BE_SURE = 20;

/** On the detector's scale, where ordinary prose scores about 0.8 in its own language. */
const PLAUSIBLE_SCORE = 0.55;
const CLEAR_SCORE = 0.7;
const CLEAR_LEAD = 0.03;

/** A word or two fit many languages, so the most written ones start ahead. More words wear it off. */
const HEAD_START = 0.06;
const mostWritten: TextLanguage[] = ['en', 'es', 'pt', 'fr', 'de', 'id', 'ru', 'ar', 'hi'];

/** The detector doesn't know these languages, and takes each for a neighbour. */
// prettier-ignore
const unknownToDetector: TextLanguage[] = [
  'af', 'bs', 'cy', 'ga', 'gl', 'kk', 'mk', 'mn', 'ms', 'mt', 'ne', 'sw', 'uz', 'zu',
];

interface Candidate {
  language: TextLanguage;
  score: number;
}

/** Best first. */
function candidatesFor({ words }: Passage): Candidate[] {
  return Object.entries(eld.detect(words.join(' ')).getScores()).flatMap(([code, score]) => {
    // It has one model for Malay and Indonesian, which has several times as many writers.
    const language = matchTextLanguage(code === 'ms' ? 'id' : code);
    return language ? [{ language, score }] : [];
  });
}

function likeliest(passage: Passage, local: TextLanguage): TextLanguage | undefined {
  const headStart = (language: TextLanguage) =>
    [mostWritten.includes(language), language === 'en', language === local].filter(Boolean).length *
    (HEAD_START / passage.words.length);
  const [best] = candidatesFor(passage)
    .map(({ language, score }) => ({ language, score: score + headStart(language) }))
    .sort((one, other) => other.score - one.score);
  const needed = passage.words.length > 1 ? PLAUSIBLE_SCORE : CLEAR_SCORE + CLEAR_LEAD;
  return best && best.score >= needed ? best.language : undefined;
}

function unmistakable(passage: Passage): TextLanguage | undefined {
  const [best, second] = candidatesFor(passage);
  const needed = Math.max(CLEAR_SCORE, (second?.score ?? 0) + CLEAR_LEAD);
  return best && best.score >= needed ? best.language : undefined;
}

/** The best guess at a text's language. With too little to tell, it is `fallback`. */
export function detectLanguage(text: string, fallback: TextLanguage): TextLanguage {
  const passage = mainPassage(text);
  if (passage.reading === 'han') return hanLanguage(passage.words.join(''), fallback) ?? fallback;
  if (passage.size < ENOUGH_TO_GUESS) return fallback;
  if (passage.reading === 'statistical') return likeliest(passage, fallback) ?? fallback;
  return passage.reading;
}

/** A text's language, only where it leaves no real doubt. */
export function clearLanguageOf(text: string): TextLanguage | undefined {
  const passage = mainPassage(text);
  if (passage.size < ENOUGH_TO_BE_SURE) return undefined;
  if (passage.reading === 'han') return hanLanguage(passage.words.join(''));
  return passage.reading === 'statistical' ? unmistakable(passage) : passage.reading;
}

/** False where text in this language would be reported as another, so that a mismatch proves nothing. */
export const isDetectable = (language: TextLanguage) => !unknownToDetector.includes(language);
