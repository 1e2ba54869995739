import { sortNotes, type ClockEvent, type ShiftNote } from '@dutymark/domain';

export type TrailEntry = { time: number } & ({ event: ClockEvent } | { note: ShiftNote });

/** Orders by server time. At equal times: the clock-in, notes as written, then the clock-out. */
export function listTrailEntries(events: ClockEvent[], notes: ShiftNote[]): TrailEntry[] {
  const listEventEntries = (type: ClockEvent['type']) =>
    events
      .filter((event) => event.type === type)
      .map((event) => ({ event, time: event.serverTime }));
  const noteEntries = sortNotes(notes).map((note) => ({ note, time: note.createdAt }));
  return [...listEventEntries('in'), ...noteEntries, ...listEventEntries('out')].sort(
    (first, second) => first.time - second.time,
  );
}
