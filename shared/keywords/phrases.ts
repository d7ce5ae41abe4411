import { createFolder, needsSpaceAt, type Letter } from './fold';

/** UTF-16 offsets, as `slice` takes them. */
export interface TextRange {
  start: number;
  end: number;
}

interface Occurrence<Phrase> extends TextRange {
  phrase: Phrase;
  /** The phrase's length in letters, which is the same however the text writes them. */
  size: number;
}

interface Trie<Phrase> {
  next: Map<string, Trie<Phrase>>;
  /** The phrases that end here. */
  endings: { phrase: Phrase; letters: Letter[] }[];
}

const emptyTrie = <Phrase>(): Trie<Phrase> => ({ next: new Map(), endings: [] });

function insert<Phrase>(trie: Trie<Phrase>, phrase: Phrase, letters: Letter[]): void {
  let node = trie;
  for (const { key } of letters) {
    const child = node.next.get(key) ?? emptyTrie();
    node.next.set(key, child);
    node = child;
  }
  node.endings.push({ phrase, letters });
}

function splitsWord(text: Letter[], index: number): boolean {
  const letter = text[index];
  return !!letter?.joinsWord && !letter.followsSpace && !!text[index - 1]?.joinsWord;
}

const isSpacedAlike = (phrase: Letter[], text: Letter[], from: number) =>
  phrase.every(({ followsSpace }, index) =>
    text[from + index]?.followsSpace ? index === 0 || followsSpace : !needsSpaceAt(phrase, index),
  );

function search<Phrase>(trie: Trie<Phrase>, text: Letter[]): Occurrence<Phrase>[] {
  const found: Occurrence<Phrase>[] = [];
  text.forEach(({ start }, from) => {
    if (splitsWord(text, from)) return;
    let node: Trie<Phrase> | undefined = trie;
    for (let size = 1; ; size++) {
      const last: Letter | undefined = text[from + size - 1];
      node = last && node.next.get(last.key);
      if (!last || !node) return;
      if (splitsWord(text, from + size)) continue;
      for (const { phrase, letters } of node.endings) {
        if (isSpacedAlike(letters, text, from)) found.push({ start, end: last.end, phrase, size });
      }
    }
  });
  return found;
}

/** Gives a function that finds every occurrence of the phrases, overlapping ones included. */
export function compilePhrases<Phrase extends { text: string }>(
  phrases: readonly Phrase[],
): (text: string) => Occurrence<Phrase>[] {
  const fold = createFolder();
  const trie = emptyTrie<Phrase>();
  for (const phrase of phrases) insert(trie, phrase, fold(phrase.text));
  return text => search(trie, fold(text));
}
