import type { Message, MessageTopic } from '@dutymark/domain';
import { differenceBy } from 'es-toolkit';

/** Topics of the messages that also have a local trigger. */
const TRIGGER_TOPICS: MessageTopic[] = ['shift_reminder', 'shift_late', 'clock_out_reminder'];
const MAX_BURST_SIZE = 5;

/** Compares two newest-first pages of unread messages and returns those to display. */
export function selectNewMessages(
  previousPage: Message[],
  currentPage: Message[],
  hasExactTriggers: boolean,
): Message[] {
  // An inexact trigger can still be pending when its message arrives, and is then cancelled.
  const displayedTopics = hasExactTriggers ? TRIGGER_TOPICS : [];
  // Reading a message of a full page admits an older one, which is not new.
  const oldestSentAt = previousPage.at(-1)?.sentAt ?? 0;
  return differenceBy(currentPage, previousPage, ({ id }) => id)
    .filter(({ sentAt, topic }) => sentAt >= oldestSentAt && !displayedTopics.includes(topic))
    .slice(0, MAX_BURST_SIZE);
}
