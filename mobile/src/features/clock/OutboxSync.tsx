// SCAFFOLD
export function OutboxSync() {
  return null;
}
