export function RankHistoryScreen() {
  return null;
}
