import { utf8ToBytes } from '@noble/hashes/utils';
import { z } from 'zod';

import { emptyResult, type AgencyCallableDefinitions } from '../contract/callableDefinition';
import { emailSchema, idSchema, nameSchema } from '../contract/fields';
import { LIMITS } from '../contract/limits';
import type { StaffListRow } from './evaluateStaffList';
import { optionalPayrollIdSchema, optionalPhoneSchema } from './memberFields';
import { ROLES } from './membership';
import { parseStaffList } from './parseStaffList';

export interface IssuedInvite {
  userId: string;
  name: string;
  email: string;
  /** Only its token's hash is stored, so this URL cannot be retrieved again. */
  inviteUrl: string;
  /** If false, the invite exists and the admin must share `inviteUrl`. */
  isEmailSent: boolean;
}

const memberRequest = z.object({ userId: idSchema });

const memberDetails = {
  name: nameSchema,
  phone: optionalPhoneSchema,
  payrollId: optionalPayrollIdSchema,
};

function findStaffListError(text: string): string | null {
  if (utf8ToBytes(text).length > LIMITS.importByteCount) {
    return `Paste up to ${LIMITS.importByteCount / 1000} kB at a time.`;
  }
  const rowCount = parseStaffList(text).length;
  if (rowCount > LIMITS.importRowCount) {
    return `Paste up to ${LIMITS.importRowCount} people at a time. This list has ${rowCount}.`;
  }
  return rowCount === 0 ? 'Paste at least one name and email address.' : null;
}

const staffListSchema = z.string().superRefine((text, context) => {
  const message = findStaffListError(text);
  if (message !== null) {
    context.addIssue({ code: 'custom', message });
  }
});

export const teamCallables = {
  createInvite: {
    role: 'admin',
    request: z.object({ ...memberDetails, email: emailSchema, role: z.enum(ROLES).nullish() }),
    result: z.custom<IssuedInvite>(),
  },
  resendInvite: { role: 'admin', request: memberRequest, result: z.custom<IssuedInvite>() },
  revokeInvite: {
    role: 'admin',
    isAllowedWhenReadOnly: true,
    request: memberRequest,
    result: emptyResult,
  },
  importStaff: {
    role: 'admin',
    isLongRunning: true,
    request: z.object({
      text: staffListSchema,
      isDryRun: z.boolean(),
      /** Restricts the call to the rows with these emails, so a client can import in batches. */
      selectedEmails: z.array(emailSchema).max(LIMITS.importRowCount).nullish(),
    }),
    result: z.custom<{ rows: StaffListRow[]; invites: IssuedInvite[] }>(),
  },
  updateMember: {
    role: 'admin',
    request: memberRequest.extend(memberDetails),
    result: emptyResult,
  },
  deactivateMember: {
    role: 'admin',
    isAllowedWhenReadOnly: true,
    request: memberRequest,
    result: emptyResult,
  },
  reactivateMember: { role: 'admin', request: memberRequest, result: emptyResult },
  changeMemberRole: {
    role: 'admin',
    request: memberRequest.extend({ role: z.enum(ROLES) }),
    result: emptyResult,
  },
  transferOwnership: {
    role: 'owner',
    isAllowedWhenReadOnly: true,
    request: memberRequest,
    result: emptyResult,
  },
  updateAgency: { role: 'admin', request: z.object({ name: nameSchema }), result: emptyResult },
} satisfies AgencyCallableDefinitions;
