export function SpecialDaysScreen() {
  return null;
}
