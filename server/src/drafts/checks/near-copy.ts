const NEAR_COPY_SIMILARITY = 0.8;

/** Of characters, not words, so that it works in scripts without spaces. */
function trigramsOf(text: string): Set<string> {
  const characters = [...text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim()];
  const starts = characters.slice(0, Math.max(1, characters.length - 2));
  return new Set(starts.map((_, start) => characters.slice(start, start + 3).join('')));
}

/** The Jaccard index of two texts' trigrams, from 0 to 1. */
export function similarity(one: string, other: string): number {
  const [ours, theirs] = [trigramsOf(one), trigramsOf(other)];
  const shared = [...ours].filter(trigram => theirs.has(trigram)).length;
  return shared && shared / (ours.size + theirs.size - shared);
}

export const findNearCopy = (text: string, earlier: string[]): string | undefined =>
  earlier.find(other => similarity(text, other) > NEAR_COPY_SIMILARITY);
