import type { PushPayload } from '@dutymark/domain';

type PressListener = (payload: PushPayload) => void;

/**
 * Holds a notification press until a listener subscribes, and drops its repetition: a press that
 * launches the app arrives both as an event and as the initial notification.
 */
export function createPressDispatcher() {
  const listeners = new Set<PressListener>();
  const pressedMessageIds = new Set<string>();
  let pendingPayload: PushPayload | null = null;

  function flushPendingPayload(): void {
    const payload = pendingPayload;
    if (payload !== null && listeners.size > 0) {
      pendingPayload = null;
      listeners.forEach((listener) => listener(payload));
    }
  }

  return {
    dispatchPress(payload: PushPayload): void {
      if (!pressedMessageIds.has(payload.messageId)) {
        pressedMessageIds.add(payload.messageId);
        pendingPayload = payload;
        flushPendingPayload();
      }
    },

    subscribe(listener: PressListener): () => void {
      listeners.add(listener);
      flushPendingPayload();
      return () => void listeners.delete(listener);
    },
  };
}
