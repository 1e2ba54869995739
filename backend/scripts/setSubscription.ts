// The operator's command. It authenticates with Application Default Credentials.
import { parseArgs } from 'node:util';

import { AGENCY_STATUSES, PLAN_TIERS } from '@dutymark/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { setSubscription, subscriptionChangeSchema } from '../src/billing/setSubscription';

const USAGE = `Usage: npm run subscription:set -- --project <id> --agency <id> --status <${AGENCY_STATUSES.join('|')}> --tier <${PLAN_TIERS.join('|')}>`;

const { agencyId, status, tier } = subscriptionChangeSchema.shape;
const optionsSchema = z.object({ project: z.string().min(1), agency: agencyId, status, tier });

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      agency: { type: 'string' },
      status: { type: 'string' },
      tier: { type: 'string' },
    },
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) {
    throw new Error(`${z.prettifyError(options.error)}\n${USAGE}`);
  }
  const { project, agency, ...plan } = options.data;
  const firestore = getFirestore(initializeApp({ projectId: project }));
  const { name } = await setSubscription(
    { firestore, now: Date.now() },
    { agencyId: agency, ...plan },
  );
  console.log(`Agency "${name}" now has status "${plan.status}" and tier "${plan.tier}".`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
