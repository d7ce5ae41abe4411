import { Text } from './Text';

/** The quieter line under a title. Without text it takes no room. */
export function Detail({ text }: { text?: string | null }) {
  return text ? (
    <Text variant="small" tone="muted">
      {text}
    </Text>
  ) : null;
}
