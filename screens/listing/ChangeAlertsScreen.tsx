export function ChangeAlertsScreen() {
  return null;
}
