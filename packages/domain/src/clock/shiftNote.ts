export interface ShiftNote {
  id: string;
  agencyId: string;
  shiftId: string;
  authorId: string;
  /** Equal to `authorId`; the security rules read this field on every worker record. */
  staffUserId: string;
  text: string;
  createdAt: number;
  deviceTime: number;
  clientId: string;
}
