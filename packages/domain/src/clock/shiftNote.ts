import { sortBy } from 'es-toolkit';

import type { Shift } from '../shifts/shift';

export interface ShiftNote {
  id: string;
  agencyId: string;
  shiftId: string;
  authorId: string;
  /** Equal to `authorId`; the security rules read this field on every worker record. */
  staffUserId: string;
  text: string;
  /** When the server received the note. */
  createdAt: number;
  /** When the note was written, as reported by the phone. */
  deviceTime: number;
  clientId: string;
}

/** Whether the worker clocked in or has an unrejected attendance report. Notes require it. */
export function hasAttendance(shift: Shift): boolean {
  return shift.clockInAt !== null || shift.hasAttendanceReport;
}

/** Returns `notes` oldest first. */
export function sortNotes(notes: ShiftNote[]): ShiftNote[] {
  return sortBy(notes, ['createdAt', 'deviceTime']);
}
