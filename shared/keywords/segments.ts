import type { TextRange } from './phrases';

export interface Segment {
  text: string;
  marked: boolean;
}

/** Cuts a text into plain and marked pieces, which joined are the text again. */
export function toSegments(text: string, matches: readonly TextRange[]): Segment[] {
  const segments: Segment[] = [];
  let position = 0;
  for (const { start, end } of matches) {
    segments.push(
      { text: text.slice(position, start), marked: false },
      { text: text.slice(start, end), marked: true },
    );
    position = end;
  }
  segments.push({ text: text.slice(position), marked: false });
  return segments.filter(segment => segment.text !== '');
}
