import { Text } from '../Text';

/** The small print under a figure or a chart. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="muted">
      {children}
    </Text>
  );
}
