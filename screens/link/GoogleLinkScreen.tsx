export function GoogleLinkScreen() {
  return null;
}
