import type { PushPayload } from '@dutymark/domain';

export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocalReminder {
  /** `payload.messageId` is also the trigger's id. */
  payload: PushPayload;
  /** Epoch milliseconds on the device clock. */
  triggerAt: number;
}

/** Each `on…` method returns its unsubscribe function. */
export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Returns null while no push vendor is configured. */
  getToken(): Promise<string | null>;
  /** Reports each notification that is delivered while the app is in the foreground. */
  onMessage(listener: (payload: PushPayload) => void): () => void;
  /** Reports each tapped notification once, including the one that launched the app. */
  onPress(listener: (payload: PushPayload) => void): () => void;
  displayNotification(payload: PushPayload): Promise<void>;
  /** Makes `reminders` the complete set of scheduled triggers. Past reminders are ignored. */
  replaceReminders(reminders: LocalReminder[]): Promise<void>;
  /** False when Android's alarm permission is missing, so triggers can be delayed. */
  canScheduleExactReminders(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Removes every displayed notification and scheduled trigger. */
  clearNotifications(): Promise<void>;
}
