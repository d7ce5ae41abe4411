export function BasicInfoScreen() {
  return null;
}
