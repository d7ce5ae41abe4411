export function ReplyScreen() {
  return null;
}
