import {
  addDays,
  formatLocalDate,
  getLocalDate,
  type LocalDate,
  type Message,
} from '@dutymark/domain';
import { groupBy } from 'es-toolkit';

export function formatDayTitle(date: LocalDate, today: LocalDate): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addDays(today, -1)) {
    return 'Yesterday';
  }
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(date, isCurrentYear ? 'long' : 'withYear');
}

/** Returns one list section for each local date, in the order of `messages`. */
export function groupMessagesByDay(messages: Message[], today: LocalDate, timezone: string) {
  const messagesByDate = groupBy(messages, ({ sentAt }) => getLocalDate(sentAt, timezone));
  return Object.entries(messagesByDate).map(([date, items]) => ({
    key: date,
    title: formatDayTitle(date, today),
    items,
  }));
}
