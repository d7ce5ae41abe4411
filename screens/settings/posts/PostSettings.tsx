export function PostSettings() {
  return null;
}
