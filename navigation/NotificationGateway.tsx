export function NotificationGateway() {
  return null;
}
