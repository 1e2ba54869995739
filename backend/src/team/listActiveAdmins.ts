import type { Membership } from '@dutymark/domain';

import { getDocuments } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';

export async function listActiveAdmins({ collections }: AgencyScope): Promise<Membership[]> {
  const query = collections.memberships
    .where('role', '==', 'admin')
    .where('status', '==', 'active');
  return getDocuments(await query.get());
}
