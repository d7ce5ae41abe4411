export function MentionHistoryScreen() {
  return null;
}
