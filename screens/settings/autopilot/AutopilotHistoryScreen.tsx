export function AutopilotHistoryScreen() {
  return null;
}
