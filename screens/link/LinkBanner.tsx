export function LinkBanner() {
  return null;
}
