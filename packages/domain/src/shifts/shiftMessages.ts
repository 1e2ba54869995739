import { difference, groupBy, sortBy, uniq } from 'es-toolkit';

import type { Message } from '../messages/message';
import {
  formatCount,
  formatLocalDate,
  formatTime,
  formatTimeRange,
  HOUR_MS,
  type TimeFormat,
} from '../time';
import type { Shift } from './shift';

const URGENT_CHANGE_WINDOW_MS = 24 * HOUR_MS;
const MAX_LISTED_SHIFT_COUNT = 5;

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

interface ListedShift {
  shift: Shift;
  /** Text that follows the shift's description. */
  suffix?: string;
}

/** What one change means to one worker. */
interface WorkerEffect extends ListedShift {
  userId: string;
  type: keyof typeof EFFECT_TEXT;
  /** The earlier of the previous and current `startAt` that concern the worker. */
  startAt: number;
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

function formatEditSuffix(previous: Shift, current: Shift, timezone: string): string {
  const listValues = (shift: Shift) => [
    formatLocalDate(shift.workDate),
    formatTimeRange(shift, { timezone, is24Hour: true }),
    `at ${shift.siteName}`,
  ];
  const replacedValues = difference(listValues(previous), listValues(current));
  const differences = [
    replacedValues.length > 0 && `was ${replacedValues.join(', ')}`,
    previous.instructions !== current.instructions && 'instructions updated',
    previous.unpaidBreakMin !== current.unpaidBreakMin &&
      `unpaid break now ${current.unpaidBreakMin} min`,
  ];
  return `\n(${differences.filter(Boolean).join('; ')})`;
}

function listWorkerEffects({ previous, current }: ShiftChange, timezone: string): WorkerEffect[] {
  function listAssigneeEffects(type: WorkerEffect['type'], shift: Shift | null): WorkerEffect[] {
    if (!shift?.staffUserId) {
      return [];
    }
    return [{ userId: shift.staffUserId, type, shift, startAt: shift.startAt }];
  }

  if (current.status === 'cancelled') {
    return listAssigneeEffects('cancelled', current);
  }
  if (previous?.staffUserId === current.staffUserId) {
    return listAssigneeEffects('changed', current).map((effect) => ({
      ...effect,
      startAt: Math.min(previous.startAt, current.startAt),
      suffix: formatEditSuffix(previous, current, timezone),
    }));
  }
  const isBackdated = current.assignedAt !== null && current.assignedAt >= current.endAt;
  return [
    ...listAssigneeEffects('removed', previous),
    ...(isBackdated ? [] : listAssigneeEffects('added', current)),
  ];
}

function joinTruncated(texts: string[], separator: string): string {
  const omittedCount = texts.length - MAX_LISTED_SHIFT_COUNT;
  const suffix = omittedCount > 0 ? `${separator}and ${omittedCount} more` : '';
  return texts.slice(0, MAX_LISTED_SHIFT_COUNT).join(separator) + suffix;
}

/** Gives one line for each shift. Shifts that differ only in their dates share one description. */
function formatShiftList(entries: ListedShift[], timezone: string): string {
  const timeFormat = { timezone, is24Hour: true };
  const undatedTexts = entries.map(({ shift, suffix = '' }) => {
    const times = `${formatTime(shift.startAt, timeFormat)} – ${formatTime(shift.endAt, timeFormat)}`;
    return `${times} at ${shift.siteName}${suffix}`;
  });
  if (entries.length > 1 && uniq(undatedTexts).length === 1) {
    const dates = entries.map(({ shift }) => formatLocalDate(shift.workDate));
    return `${undatedTexts[0]}\n${joinTruncated(dates, ', ')}`;
  }
  const lines = entries.map(({ shift, suffix = '' }) => describeShift(shift, timezone) + suffix);
  return joinTruncated(lines, '\n');
}

/** The title names a single effect type; with several types, each line names its own. */
function formatEffects(effects: WorkerEffect[], timezone: string): Pick<Message, 'title' | 'body'> {
  const [type, ...otherTypes] = uniq(effects.map((effect) => effect.type));
  if (type === undefined || otherTypes.length > 0) {
    const lines = effects.map(
      (effect) => `${EFFECT_TEXT[effect.type].prefix}: ${formatShiftList([effect], timezone)}`,
    );
    return { title: 'Your shifts changed', body: joinTruncated(lines, '\n') };
  }
  const { title, pluralTitle } = EFFECT_TEXT[type];
  return {
    title: effects.length === 1 ? title : `${effects.length} ${pluralTitle}`,
    body: formatShiftList(effects, timezone),
  };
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
    ...formatEffects(sortBy(effects, ['startAt']), timezone),
    // A worker cannot read a shift that is no longer assigned to them.
    shiftId: effects.find(({ type }) => type !== 'removed')?.shift.id ?? null,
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
    body: formatShiftList(
      offeredShifts.map((shift) => ({ shift })),
      timezone,
    ),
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
