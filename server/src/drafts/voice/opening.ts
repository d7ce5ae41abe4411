import { sentencesOf } from '../checks/text-rules';

/** A longer opening tells of another guest's visit, and a small model copies it into this reply. */
const WORDS = 4;

const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** A reply's first words, past a greeting such as "Hello," on a line of its own. */
export function openingOf(reply: string): string {
  const first = sentencesOf(reply).find(sentence => !/[,、，:]$/.test(sentence)) ?? reply;
  const words = [...segmenter.segment(first)].filter(({ isWordLike }) => isWordLike);
  return first.slice(0, words[WORDS]?.index).trim();
}
