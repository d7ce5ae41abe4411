import { memo } from 'react';
import { Text } from 'react-native';
import type { Segment } from '@shopbell/shared/keywords/segments';

// Memoised, because a keystroke leaves nearly every mark as it was.
const Mark = memo(function Mark({ text }: { text: string }) {
  return (
    <Text testID="keyword-mark" className="rounded bg-marker">
      {text}
    </Text>
  );
});

/** Goes inside a text, and takes its type from there. */
export function Marks({ segments }: { segments: Segment[] }) {
  return segments.map(({ text, marked }, place) =>
    marked ? <Mark key={place} text={text} /> : text,
  );
}
