import {
  evaluateStaffList,
  isRowInvitable,
  markExistingMembers,
  type Membership,
} from '@dutymark/domain';
import { chunk } from 'es-toolkit';

import { getDocuments } from '../platform/documents';
import type { AgencyHandler, AgencyScope } from '../platform/handler';
import { inviteMembers } from './inviteMembers';

const MAX_IN_FILTER_VALUE_COUNT = 30;

async function findMembersByEmail(
  { collections }: AgencyScope,
  emails: string[],
): Promise<Membership[]> {
  const snapshots = await Promise.all(
    chunk(emails, MAX_IN_FILTER_VALUE_COUNT).map((batch) =>
      collections.memberships.where('email', 'in', batch).get(),
    ),
  );
  return snapshots.flatMap(getDocuments);
}

/** A dry run ignores the seat limit, so that a list which exceeds it still has a preview. */
export const importStaff: AgencyHandler<'importStaff'> = async (
  { text, isDryRun, selectedEmails },
  context,
) => {
  const selectedRows = evaluateStaffList(text).filter(
    ({ email }) => selectedEmails?.includes(email) ?? true,
  );
  const validEmails = selectedRows.filter(isRowInvitable).map(({ email }) => email);
  const rows = markExistingMembers(selectedRows, await findMembersByEmail(context, validEmails));
  const invitees = rows.filter(isRowInvitable).map((row) => ({ ...row, role: 'staff' as const }));
  return { rows, invites: isDryRun ? [] : await inviteMembers(context, invitees) };
};
