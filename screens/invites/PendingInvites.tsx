export function PendingInvites() {
  return null;
}
