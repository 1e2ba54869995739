export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A half-open range of instants in epoch milliseconds: `startAt <= instant < endAt`. */
export interface Interval {
  startAt: number;
  endAt: number;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

/** Returns the whole minutes of `interval`, rounded down. */
export function getDurationMin({ startAt, endAt }: Interval): number {
  return Math.floor((endAt - startAt) / MINUTE_MS);
}
