import { calculateEventHash, INITIAL_PREV_HASH, type ClockEvent } from '../clock/clockEvent';
import type { Shift } from '../shifts/shift';

export type ChainPosition = Pick<ClockEvent, 'sequence' | 'hash'>;

/** The position that precedes a worker's first event. */
export const INITIAL_CHAIN_POSITION: ChainPosition = { sequence: 0, hash: INITIAL_PREV_HASH };

export function hasValidHash({ prevHash, hash, ...fields }: ClockEvent): boolean {
  return calculateEventHash(prevHash, fields) === hash;
}

/** Whether `event` has a valid hash and directly follows `position` in a chain. */
export function isValidSuccessor(event: ClockEvent, position: ChainPosition): boolean {
  return (
    event.sequence === position.sequence + 1 &&
    event.prevHash === position.hash &&
    hasValidHash(event)
  );
}

/**
 * Whether `events` are exactly the events behind the clock times of `shift`, with valid hashes.
 * A worker has one active shift at a time, so the clock-out directly follows the clock-in.
 */
export function areShiftEventsValid(shift: Shift, events: ClockEvent[]): boolean {
  const clockIn = events.find(({ type }) => type === 'in');
  const clockOut = events.find(({ type }) => type === 'out');
  const isConsistentWithShift =
    (clockIn?.serverTime ?? null) === shift.clockInAt &&
    (clockOut?.serverTime ?? null) === shift.clockOutAt &&
    events.every(({ staffUserId }) => staffUserId === shift.staffUserId);
  const hasExtraEvent = events.some((event) => event !== clockIn && event !== clockOut);

  if (!isConsistentWithShift || hasExtraEvent) {
    return false;
  }
  if (clockIn === undefined) {
    return clockOut === undefined;
  }
  return hasValidHash(clockIn) && (clockOut === undefined || isValidSuccessor(clockOut, clockIn));
}
