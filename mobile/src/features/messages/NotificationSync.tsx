// SCAFFOLD
export function NotificationSync() {
  return null;
}
