export function ContactSettings() {
  return null;
}
