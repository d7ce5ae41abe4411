export function ReplySettings() {
  return null;
}
