export function ReviewSelectionScreen() {
  return null;
}
