import { addWriteTime } from '../platform/addWriteTime';
import type { AgencyHandler } from '../platform/handler';
import { runTransaction } from '../platform/transactions';
import { getAgencyReference } from './references';

export const updateAgency: AgencyHandler<'updateAgency'> = ({ name }, context) =>
  runTransaction(context, async (transaction) => {
    const outdatedMemberships = await transaction.get(
      context.collections.memberships.where('agencyName', '!=', name),
    );
    for (const { ref } of outdatedMemberships.docs) {
      transaction.update(ref, addWriteTime({ agencyName: name }));
    }
    transaction.update(getAgencyReference(context), { name });
    return {};
  });
