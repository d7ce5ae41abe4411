export function DeletionSettings() {
  return null;
}
