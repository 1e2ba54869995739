import { emailSchema, nameSchema } from '../contract/fields';
import { optionalPayrollIdSchema, optionalPhoneSchema } from './memberFields';
import type { Membership } from './membership';
import { parseStaffList, type StaffListEntry } from './parseStaffList';

export type StaffListErrorReason =
  | 'missing_email'
  | 'invalid_email'
  | 'missing_name'
  | 'invalid_name'
  | 'invalid_payroll_id'
  | 'duplicate_email'
  | 'already_member'
  | 'member_deactivated';

export interface StaffListRow extends Pick<Membership, 'name' | 'email' | 'phone' | 'payrollId'> {
  lineNumber: number;
  /** Null if the person can be invited. */
  errorReason: StaffListErrorReason | null;
  /** An invalid phone number is omitted and does not prevent the invite. */
  hasInvalidPhone: boolean;
}

function validateEntry(entry: StaffListEntry): StaffListRow {
  const name = nameSchema.safeParse(entry.name);
  const email = emailSchema.safeParse(entry.email);
  const phone = optionalPhoneSchema.safeParse(entry.phone);
  const payrollId = optionalPayrollIdSchema.safeParse(entry.payrollId);

  function findErrorReason(): StaffListErrorReason | null {
    if (!email.success) {
      return entry.email === '' ? 'missing_email' : 'invalid_email';
    }
    if (!name.success) {
      return entry.name === '' ? 'missing_name' : 'invalid_name';
    }
    return payrollId.success ? null : 'invalid_payroll_id';
  }

  return {
    lineNumber: entry.lineNumber,
    name: name.data ?? entry.name,
    email: email.data ?? entry.email,
    phone: phone.data ?? null,
    payrollId: payrollId.data ?? null,
    errorReason: findErrorReason(),
    hasInvalidPhone: !phone.success,
  };
}

export function isRowInvitable({ errorReason }: StaffListRow): boolean {
  return errorReason === null;
}

/** Whether the row's person is neither invitable nor already a member. */
export function hasRowProblem({ errorReason }: StaffListRow): boolean {
  return errorReason !== null && errorReason !== 'already_member';
}

/** Parses and validates `text`. Of the valid rows that share an email, only the first is invitable. */
export function evaluateStaffList(text: string): StaffListRow[] {
  const seenEmails = new Set<string>();
  return parseStaffList(text)
    .map(validateEntry)
    .map((row) => {
      if (seenEmails.has(row.email)) {
        return { ...row, errorReason: 'duplicate_email' };
      }
      if (isRowInvitable(row)) {
        seenEmails.add(row.email);
      }
      return row;
    });
}

function getMemberErrorReason({ status, acceptedAt }: Membership): StaffListErrorReason | null {
  if (status !== 'deactivated') {
    return 'already_member';
  }
  return acceptedAt === null ? null : 'member_deactivated';
}

/** Sets `errorReason` for current members and for former ones, whom an old list can still name. */
export function markExistingMembers(rows: StaffListRow[], members: Membership[]): StaffListRow[] {
  // An email has several memberships if its account was deleted and then invited again.
  const reasonsByEmail = new Map<string, StaffListErrorReason | null>();
  for (const member of members) {
    if (reasonsByEmail.get(member.email) !== 'already_member') {
      reasonsByEmail.set(member.email, getMemberErrorReason(member));
    }
  }
  return rows.map((row) => ({
    ...row,
    errorReason: row.errorReason ?? reasonsByEmail.get(row.email) ?? null,
  }));
}
