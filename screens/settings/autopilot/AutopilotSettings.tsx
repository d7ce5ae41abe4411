export function AutopilotSettings() {
  return null;
}
