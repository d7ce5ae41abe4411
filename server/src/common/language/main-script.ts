import type { TextLanguage } from '@shopbell/shared/languages';

interface Script {
  words: RegExp;
  /** About how many Latin letters one of its characters is worth. */
  weight: number;
  /** Its one language, or the way to tell its languages apart. */
  reading: TextLanguage | 'han' | 'statistical';
}

function script(names: string, weight: number, reading: Script['reading']): Script {
  const letters = names.replace(/(\w+) ?/g, '\\p{sc=$1}');
  return { words: new RegExp(`(?=\\p{L})[${letters}][${letters}\\p{M}]*`, 'gu'), weight, reading };
}

// Latin weighs least, because writers of every other script borrow names and phrases in it.
const scripts = [
  script('Latin', 1, 'statistical'),
  script('Han Hiragana Katakana', 4, 'han'),
  script('Hangul', 4, 'ko'),
  script('Cyrillic Arabic Devanagari', 2, 'statistical'),
  script('Armenian', 2, 'hy'),
  script('Bengali', 2, 'bn'),
  script('Ethiopic', 2, 'am'),
  script('Georgian', 2, 'ka'),
  script('Greek', 2, 'el'),
  script('Gujarati', 2, 'gu'),
  script('Gurmukhi', 2, 'pa'),
  script('Hebrew', 2, 'he'),
  script('Kannada', 2, 'kn'),
  script('Khmer', 2, 'km'),
  script('Lao', 2, 'lo'),
  script('Malayalam', 2, 'ml'),
  script('Myanmar', 2, 'my'),
  script('Oriya', 2, 'or'),
  script('Sinhala', 2, 'si'),
  script('Tamil', 2, 'ta'),
  script('Telugu', 2, 'te'),
  script('Thai', 2, 'th'),
];

const notProse = /(https?:\/\/|www\.|@)[!-~]+|\(.\)|(.)_\2/gu;

interface Passage {
  words: string[];
  /** How much it says, in Latin letters. */
  size: number;
  reading: Script['reading'];
}

/** The words in the script that carries most of a text, without addresses, handles and faces. */
export function mainPassage(text: string): Passage {
  const prose = text.normalize('NFKC').replace(notProse, ' ');
  return scripts
    .map(({ words: pattern, weight, reading }) => {
      const words = prose.match(pattern) ?? [];
      return { words, size: words.join('').length * weight, reading };
    })
    .reduce((largest, passage) => (passage.size > largest.size ? passage : largest));
}
