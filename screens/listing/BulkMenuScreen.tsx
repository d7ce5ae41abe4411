export function BulkMenuScreen() {
  return null;
}
