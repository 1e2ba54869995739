import type { LocalDate } from '../time';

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
  reason: string;
  status: 'pending' | 'approved' | 'declined';
  /** Minutes that the approval added; null unless approved. */
  adjustmentMin: number | null;
  reply: string | null;
  resolvedByName: string | null;
  resolvedAt: number | null;
  createdAt: number;
}
