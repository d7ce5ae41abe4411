export function KeywordScreen() {
  return null;
}
