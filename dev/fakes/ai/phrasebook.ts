import type { ReviewTopic } from '@shopbell/shared/api/reviews';
import type { TextLanguage } from '@shopbell/shared/languages';

export type Topic = ReviewTopic | 'visit';

export type LineKind =
  | 'greeting'
  | 'opening'
  | 'rating'
  | 'glad'
  | 'praised'
  | 'keyword'
  | 'closing'
  | 'sorry'
  | 'promise'
  | 'hope'
  | 'late'
  | 'warm'
  | 'formal'
  | 'terrace';

/** The sentences of canned replies. The same place in every book holds the same meaning. */
export interface Phrasebook {
  language: TextLanguage;
  lines: Record<LineKind, string[]>;
  topics: Record<Topic, string>;
}

export interface Line {
  kind: LineKind;
  variant?: number;
  topic?: Topic;
  keyword?: string;
}

export const phrasebooks = Object.values(
  import.meta.glob<Phrasebook>('./phrasebooks/*.ts', { eager: true, import: 'phrasebook' }),
);

export function say(book: Phrasebook, line: Line): string {
  const { kind, variant = 0, topic = 'visit', keyword = '' } = line;
  return (book.lines[kind][variant] ?? '')
    .replace('{topic}', book.topics[topic])
    .replace('{keyword}', () => keyword);
}

/** Puts sentences together with the spacing that their language uses. */
export const joinSentences = (sentences: string[], language: TextLanguage): string =>
  sentences
    .map(sentence => sentence.replace(/^ +| +$/g, ''))
    .filter(Boolean)
    .join(/^(ja|zh)/.test(language) ? '' : ' ')
    .replace(/ ?\n ?/g, '\n');
