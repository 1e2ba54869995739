import { getDurationMin, type Interval, type LocalDate } from '../time';

/** The times that a worker states, with the unpaid break that they took. */
export interface ClaimedTimes extends Interval {
  breakMin: number;
}

export interface TimeRequest {
  id: string;
  agencyId: string;
  shiftId: string;
  staffUserId: string;
  staffName: string;
  siteId: string;
  siteName: string;
  /** `workDate` of the shift. */
  workDate: LocalDate;
  /** Total payable minutes that the worker claims for the shift. */
  claimedMin: number;
  /** Null when the request stated only the total. */
  claimedTimes: ClaimedTimes | null;
  reason: string;
  status: 'pending' | 'approved' | 'declined';
  /** Minutes that the approval added; null unless approved. */
  adjustmentMin: number | null;
  reply: string | null;
  resolvedByName: string | null;
  resolvedAt: number | null;
  createdAt: number;
}

export function calculateClaimedMin(times: ClaimedTimes): number {
  return getDurationMin(times) - times.breakMin;
}
