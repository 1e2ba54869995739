import { groupBy, uniq } from 'es-toolkit';

import type { Message } from '../messages/message';
import { formatCount, formatLocalDate, formatTimeRange, HOUR_MS, type TimeFormat } from '../time';
import type { Shift } from './shift';

const URGENT_CHANGE_WINDOW_MS = 24 * HOUR_MS;
const MAX_LISTED_SHIFT_COUNT = 7;

const EFFECT_TEXT = {
  added: { title: 'New shift', pluralTitle: 'new shifts', prefix: 'New' },
  changed: { title: 'Shift changed', pluralTitle: 'shifts changed', prefix: 'Changed' },
  removed: { title: 'Shift removed', pluralTitle: 'shifts removed', prefix: 'No longer yours' },
  cancelled: { title: 'Shift cancelled', pluralTitle: 'shifts cancelled', prefix: 'Cancelled' },
};

/** `previous` is null for a new shift. */
export interface ShiftChange {
  previous: Shift | null;
  current: Shift;
}

/** What one change means to one worker. */
interface WorkerEffect {
  userId: string;
  type: keyof typeof EFFECT_TEXT;
  shiftId: string;
  /** The earlier of the previous and current `startAt` that concern the worker. */
  startAt: number;
  description: string;
}

type ShiftMessageContent = Pick<Message, 'topic' | 'title' | 'body' | 'shiftId'> & {
  earliestStartAt: number;
};

/** Gives "Tue 12 Jan, 09:00 – 17:30 at Oak House". */
export function formatShiftSummary(shift: Shift, timeFormat: TimeFormat): string {
  const times = formatTimeRange(shift, timeFormat);
  return `${formatLocalDate(shift.workDate)}, ${times} at ${shift.siteName}`;
}

/** As `formatShiftSummary`, with the 24-hour times of server-written text. */
export function describeShift(shift: Shift, timezone: string): string {
  return formatShiftSummary(shift, { timezone, is24Hour: true });
}

function describeEdit(previous: Shift, current: Shift, timezone: string): string {
  const previousText = describeShift(previous, timezone);
  const currentText = describeShift(current, timezone);
  const differences = [
    previousText !== currentText && `was ${previousText}`,
    previous.instructions !== current.instructions && 'instructions updated',
    previous.unpaidBreakMin !== current.unpaidBreakMin &&
      `unpaid break now ${current.unpaidBreakMin} min`,
  ];
  return `${currentText} (${differences.filter(Boolean).join('; ')})`;
}

function listWorkerEffects({ previous, current }: ShiftChange, timezone: string): WorkerEffect[] {
  function listAssigneeEffects(type: WorkerEffect['type'], shift: Shift | null): WorkerEffect[] {
    if (!shift?.staffUserId) {
      return [];
    }
    const { staffUserId: userId, id: shiftId, startAt } = shift;
    return [{ userId, type, shiftId, startAt, description: describeShift(shift, timezone) }];
  }

  if (current.status === 'cancelled') {
    return listAssigneeEffects('cancelled', current);
  }
  if (previous?.staffUserId === current.staffUserId) {
    return listAssigneeEffects('changed', current).map((effect) => ({
      ...effect,
      startAt: Math.min(previous.startAt, current.startAt),
      description: describeEdit(previous, current, timezone),
    }));
  }
  const isBackdated = current.assignedAt !== null && current.assignedAt >= current.endAt;
  return [
    ...listAssigneeEffects('removed', previous),
    ...(isBackdated ? [] : listAssigneeEffects('added', current)),
  ];
}

function formatLines(lines: string[]): string {
  const omittedCount = lines.length - MAX_LISTED_SHIFT_COUNT;
  const suffix = omittedCount > 0 ? `\nand ${formatCount(omittedCount, 'more shift')}` : '';
  return lines.slice(0, MAX_LISTED_SHIFT_COUNT).join('\n') + suffix;
}

function formatTitle(effects: WorkerEffect[]): string {
  const [type, ...otherTypes] = uniq(effects.map((effect) => effect.type));
  if (type === undefined || otherTypes.length > 0) {
    return 'Your shifts changed';
  }
  const { title, pluralTitle } = EFFECT_TEXT[type];
  return effects.length === 1 ? title : `${effects.length} ${pluralTitle}`;
}

/** Returns one message for each worker whom `changes` affect. A backdated shift sends none. */
export function buildShiftChangeMessages(
  changes: ShiftChange[],
  timezone: string,
): (ShiftMessageContent & { toUserId: string })[] {
  const allEffects = changes.flatMap((change) => listWorkerEffects(change, timezone));
  return Object.entries(groupBy(allEffects, ({ userId }) => userId)).map(([toUserId, effects]) => ({
    toUserId,
    topic: 'shift_change',
    title: formatTitle(effects),
    body: formatLines(
      effects.map(({ type, description }) => `${EFFECT_TEXT[type].prefix}: ${description}`),
    ),
    // A worker cannot read a shift that is no longer assigned to them.
    shiftId: effects.find(({ type }) => type !== 'removed')?.shiftId ?? null,
    earliestStartAt: Math.min(...effects.map(({ startAt }) => startAt)),
  }));
}

/** Returns the message for the shifts that `changes` newly offer, or null if there are none. */
export function buildShiftOfferMessage(
  changes: ShiftChange[],
  timezone: string,
): ShiftMessageContent | null {
  const offeredShifts = changes
    .filter(({ previous, current }) => current.isOffered && !previous?.isOffered)
    .map(({ current }) => current);
  const [firstShift] = offeredShifts;
  if (firstShift === undefined) {
    return null;
  }
  return {
    topic: 'shift_offer',
    title: `${formatCount(offeredShifts.length, 'shift')} available to claim`,
    body: formatLines(offeredShifts.map((shift) => describeShift(shift, timezone))),
    shiftId: firstShift.id,
    earliestStartAt: firstShift.startAt,
  };
}

/** Returns the workers for whom `changes` affect a shift that starts within 24 hours of `now`. */
export function listUrgentUserIds(changes: ShiftChange[], timezone: string, now: number): string[] {
  const urgentEffects = changes
    .flatMap((change) => listWorkerEffects(change, timezone))
    .filter(({ startAt }) => startAt - now <= URGENT_CHANGE_WINDOW_MS);
  return uniq(urgentEffects.map(({ userId }) => userId));
}
