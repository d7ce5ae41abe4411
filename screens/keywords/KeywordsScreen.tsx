export function KeywordsScreen() {
  return null;
}
