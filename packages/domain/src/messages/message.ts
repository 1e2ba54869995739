export type MessageKind = 'reminder' | 'admin';

/** Maps each topic to its kind: `reminder` is sent by the system, `admin` by a person's action. */
export const MESSAGE_KINDS = {
  // To a worker.
  shift_reminder: 'reminder',
  shift_late: 'reminder',
  clock_out_reminder: 'reminder',
  auto_clock_out: 'reminder',
  announcement: 'admin',
  shift_change: 'admin',
  shift_offer: 'admin',
  adjustment: 'admin',
  time_request_decision: 'admin',
  report_rejection: 'admin',
  // To an admin. `isAdminAlert` relies on the suffix.
  late_alert: 'reminder',
  missed_alert: 'reminder',
  billing_alert: 'reminder',
  absence_alert: 'admin',
  attendance_alert: 'admin',
  claim_alert: 'admin',
  time_request_alert: 'admin',
} satisfies Record<string, MessageKind>;

export type MessageTopic = keyof typeof MESSAGE_KINDS;

export interface Message {
  id: string;
  agencyId: string;
  toUserId: string;
  kind: MessageKind;
  topic: MessageTopic;
  title: string;
  body: string;
  /** The shift that the message opens. */
  shiftId: string | null;
  sentAt: number;
  readAt: number | null;
}

export type MessageContent = Pick<Message, 'toUserId' | 'topic' | 'title' | 'body' | 'shiftId'>;
