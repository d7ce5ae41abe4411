export function AcceptInviteScreen() {
  return null;
}
