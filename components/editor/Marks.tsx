import { Text } from 'react-native';
import type { Segment } from '@shopbell/shared/keywords/segments';

/** Goes inside a text, and takes its type from there. */
export function Marks({ segments }: { segments: Segment[] }) {
  return segments.map(({ text, marked }, place) =>
    marked ? (
      <Text key={place} testID="keyword-mark" className="rounded bg-marker">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
