import { isTrialRunning, reviseAgency } from '@dutymark/domain';

import { requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { getAgencyReference } from '../team/references';
import { assertTierCapacity } from '../team/seats';

export const changeTrialTier: AgencyHandler<'changeTrialTier'> = ({ tier }, context) =>
  runTransaction(context, async (transaction) => {
    const agencyReference = getAgencyReference(context);
    const agency = await requireDocument(transaction, agencyReference);
    if (!isTrialRunning(agency, context.now)) {
      throw createRefusal(
        'billing_refused',
        `Agency "${agency.id}" has no running trial; call startSubscription instead.`,
      );
    }
    await assertTierCapacity(transaction, context.collections, tier);
    transaction.set(agencyReference, reviseAgency(agency, { planTier: tier }, context.now));
    return {};
  });
