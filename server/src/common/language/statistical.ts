// The medium model reads reviews no better, and takes 40 MB more.
import { eld } from 'eld/small';
import { matchTextLanguage, type TextLanguage } from '@shopbell/shared/languages';

/** On the detector's scale, where ordinary prose scores about 0.8 in its own language. */
const CLEAR_SCORE = 0.72;
const CLEAR_LEAD = 0.03;
const HEAD_START = 0.03;
const FOREIGN_WORD_PENALTY = 0.3;

/** One short word, often the name of a dish, says nothing unless it scores clearly. */
const SHORT_WORD = 7;

const mostSpoken: TextLanguage[] = ['en', 'hi', 'es', 'ar', 'fr', 'id', 'pt', 'ru', 'ur', 'de'];

/** The letters beyond a to z that each language writes. */
// prettier-ignore
const alphabets: Partial<Record<TextLanguage, string>> = {
  az: 'çəğıöşü', ca: 'àçèéíïòóúü', cs: 'áčďéěíňóřšťúůýž', da: 'æøå', de: 'äöüß', es: 'áíñóúü',
  et: 'äõöüšž', eu: 'ñ', fi: 'äöå', fr: 'àâçèêëîïôœùûüÿ', hr: 'čćđšž', hu: 'áíóöőúüű',
  is: 'áðíóúýþæö', it: 'àèìòù', lt: 'ąčęėįšųūž', lv: 'āčēģīķļņšūž', nl: 'èëïö', no: 'æøå',
  pl: 'ąćęłńóśźż', pt: 'áâãàçêíóôõú', ro: 'ăâîșşțţ', sk: 'áäčďíĺľňóôŕšťúýž', sl: 'čšž', sq: 'çë',
  sv: 'åäö', tl: 'ñ', tr: 'âçğıîöşüû', en: '', id: '',
};

interface Candidate {
  language: TextLanguage;
  score: number;
}

/** Best first. */
function candidatesFor(words: string[]): Candidate[] {
  return Object.entries(eld.detect(words.join(' ')).getScores()).flatMap(([code, score]) => {
    // It has one model for Malay and Indonesian, which has several times as many speakers.
    const language = matchTextLanguage(code === 'ms' ? 'id' : code);
    return language ? [{ language, score }] : [];
  });
}

/** Words with a letter that the language lacks. Every language borrows the é of café. */
function countForeignWords(words: string[], language: TextLanguage): number {
  const alphabet = alphabets[language];
  if (alphabet === undefined) return 0;
  const foreignLetter = new RegExp(`[^a-zé${alphabet}\\p{M}]`, 'u');
  return words.filter(word => foreignLetter.test(word.toLowerCase())).length;
}

/** A word or two fit many languages, so the likelier ones start ahead. More words wear that off. */
export function likeliestLanguage(words: string[], local: TextLanguage): TextLanguage | undefined {
  const favoured = [...mostSpoken, 'en', local];
  const adjustment = (language: TextLanguage) =>
    HEAD_START * favoured.filter(other => other === language).length -
    FOREIGN_WORD_PENALTY * countForeignWords(words, language);
  const [best] = candidatesFor(words)
    .map(({ language, score }) => ({
      language,
      score: score + adjustment(language) / words.length,
    }))
    .sort((one, other) => other.score - one.score);
  const needed = words.join(' ').length <= SHORT_WORD ? CLEAR_SCORE : 0;
  return best && best.score >= needed ? best.language : undefined;
}

export function unmistakableLanguage(words: string[]): TextLanguage | undefined {
  const [best, second] = candidatesFor(words);
  const needed = Math.max(CLEAR_SCORE, (second?.score ?? 0) + CLEAR_LEAD);
  return best && best.score >= needed ? best.language : undefined;
}
