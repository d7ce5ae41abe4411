/** One character as the matcher compares it, with the UTF-16 range that it came from. */
export interface Letter {
  key: string;
  start: number;
  end: number;
  followsSpace: boolean;
  /** A digit, or a letter of a script in which only whole words match. */
  joinsWord: boolean;
}

// A character with what is written onto it: accents, half-width voicing marks, loose Hangul jamo.
const CLUSTER = /[^](?:\p{M}|[\uFF9E\uFF9F\u1160-\u11FF])*/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const WHOLE_WORDS = /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\p{Nd}]/u;
// Korean has spaces, but people write its compounds both with and without them.
const UNSPACED =
  /[ー\p{Script=Han}\p{Script=Hiragana}\p{Script=Hangul}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;
const KANA_DISTANCE = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

function foldCluster(cluster: string) {
  const folded = cluster
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    // The way through capitals makes ß equal to ss, and a final ς to σ.
    .toUpperCase()
    .toLowerCase()
    .replace('i\u0307', 'i')
    .replace(/[ァ-ヶ]/g, kana => String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE))
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[‐-–−]/g, '-');
  const keys = (folded.match(CLUSTER) ?? []).map(key => key.trim());
  return { keys, joinsWord: WHOLE_WORDS.test(cluster) };
}

/**
 * Gives a function that reads a text without regard to case, width or kind of kana. It remembers
 * the characters that it has met, because on a phone each normalisation is a call into the system.
 */
export function createFolder(): (text: string) => Letter[] {
  const known = new Map<string, ReturnType<typeof foldCluster>>();
  return text => {
    const letters: Letter[] = [];
    let start = 0;
    let followsSpace = false;
    for (const cluster of text.match(CLUSTER) ?? []) {
      let folded = known.get(cluster);
      if (!folded) known.set(cluster, (folded = foldCluster(cluster)));
      const end = start + cluster.length;
      for (const key of folded.keys) {
        if (key) letters.push({ key, start, end, followsSpace, joinsWord: folded.joinsWord });
        followsSpace = !key;
      }
      start = end;
    }
    return letters;
  };
}

/** Whether a text must have a space before this letter of a phrase in order to match it. */
export function needsSpaceAt(phrase: readonly Letter[], index: number): boolean {
  const [previous, letter] = [phrase[index - 1], phrase[index]];
  return !!previous && !!letter?.followsSpace && !UNSPACED.test(previous.key + letter.key);
}

/** Equal for two ways of typing one keyword, such as `京都 ﾗｰﾒﾝ` and `京都らーめん`. */
export function foldKeyword(text: string): string {
  return createFolder()(text)
    .map(({ key }, index, phrase) => (needsSpaceAt(phrase, index) ? ` ${key}` : key))
    .join('');
}
