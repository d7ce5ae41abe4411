import { createFolder, needsSpaceAt, type Letter } from './fold';

/** UTF-16 offsets, as `slice` takes them. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Occurrence<Phrase> extends TextRange {
  phrase: Phrase;
  /** The phrase's length in letters, which is the same however the text writes them. */
  size: number;
}

interface Pattern<Phrase> {
  phrase: Phrase;
  steps: { key: string; allowsSpace: boolean; needsSpace: boolean }[];
}

function splitsWord(letters: Letter[], index: number): boolean {
  const letter = letters[index];
  return !!letter?.joinsWord && !letter.followsSpace && !!letters[index - 1]?.joinsWord;
}

function standsAt({ steps }: Pattern<unknown>, letters: Letter[], from: number): boolean {
  return steps.every(({ key, allowsSpace, needsSpace }, offset) => {
    const letter = letters[from + offset];
    return letter?.key === key && (letter.followsSpace ? allowsSpace : !needsSpace);
  });
}

/** Gives a function that finds every occurrence of the phrases, overlapping ones included. */
export function compilePhrases<Phrase extends { text: string }>(
  phrases: readonly Phrase[],
): (text: string) => Occurrence<Phrase>[] {
  const fold = createFolder();
  const byFirstLetter = new Map<string, Pattern<Phrase>[]>();
  for (const phrase of phrases) {
    const steps = fold(phrase.text).map(({ key, followsSpace }, index, letters) => ({
      key,
      allowsSpace: index === 0 || followsSpace,
      needsSpace: needsSpaceAt(letters, index),
    }));
    const first = steps[0]?.key;
    if (first) byFirstLetter.set(first, [...(byFirstLetter.get(first) ?? []), { phrase, steps }]);
  }

  return text => {
    const found: Occurrence<Phrase>[] = [];
    fold(text).forEach(({ key, start }, from, letters) => {
      const patterns = byFirstLetter.get(key);
      if (!patterns || splitsWord(letters, from)) return;
      for (const pattern of patterns) {
        const size = pattern.steps.length;
        const last = letters[from + size - 1];
        if (last && !splitsWord(letters, from + size) && standsAt(pattern, letters, from)) {
          found.push({ start, end: last.end, phrase: pattern.phrase, size });
        }
      }
    });
    return found;
  };
}
