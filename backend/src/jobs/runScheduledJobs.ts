import type { Shift } from '@dutymark/domain';
import { groupBy, limitAsync, union } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import { processDueAgency } from '../billing/processDueAgency';
import { deliverMessages } from '../messages/deliverMessages';
import { getAgencyCollections, getRootCollections } from '../platform/collections';
import type { Dependencies } from '../platform/dependencies';
import { readPages, requireDocument } from '../platform/documents';
import { attemptStep } from './attemptStep';
import { processDueShifts } from './processDueShifts';
import { sendPendingEmails } from './sendPendingEmails';

const PAGE_SIZE = 500;
const AGENCY_CONCURRENCY = 20;

async function listDueDocuments<Document>(query: Query<Document>, now: number) {
  const dueQuery = query.where('nextActionAt', '<=', now).orderBy('nextActionAt');
  const documents: Document[] = [];
  for await (const page of readPages(dueQuery, PAGE_SIZE)) {
    documents.push(...page);
  }
  return documents;
}

/** Returns all messages together, so each admin gets at most one email from a run. */
async function runAgencyJobs(
  dependencies: Dependencies,
  now: number,
  agencyId: string,
  dueShifts: Shift[],
) {
  const { firestore } = dependencies;
  const { agencies } = getRootCollections(firestore);
  const agency = await requireDocument(firestore, agencies.doc(agencyId));
  const collections = getAgencyCollections(firestore, agencyId);
  const scope = { ...dependencies, now, agency, collections };

  const shiftMessages = await processDueShifts(scope, dueShifts);
  const isPlanDue = agency.nextActionAt !== null && agency.nextActionAt <= now;
  const planMessages = isPlanDue
    ? await attemptStep(`the plan of agency "${agencyId}"`, processDueAgency(scope))
    : undefined;
  return { scope, messages: [...(planMessages ?? []), ...shiftMessages] };
}

/** Processes every shift and agency whose `nextActionAt` is due. */
async function processDueActions(dependencies: Dependencies, now: number): Promise<void> {
  const { firestore } = dependencies;
  const allShifts: Query = firestore.collectionGroup('shifts');
  const [dueShifts, dueAgencies] = await Promise.all([
    listDueDocuments(allShifts as Query<Shift>, now),
    listDueDocuments(getRootCollections(firestore).agencies, now),
  ]);
  const shiftsByAgencyId = groupBy(dueShifts, ({ agencyId }) => agencyId);
  const dueAgencyIds = dueAgencies.map(({ id }) => id);

  // Delivery is outside the concurrency limit, so a slow SMTP server delays no agency's shifts.
  const runLimitedJobs = limitAsync(runAgencyJobs, AGENCY_CONCURRENCY);
  async function processAgency(agencyId: string): Promise<void> {
    const shifts = shiftsByAgencyId[agencyId] ?? [];
    const { scope, messages } = await runLimitedJobs(dependencies, now, agencyId, shifts);
    await deliverMessages(scope, messages);
  }

  await Promise.all(
    union(Object.keys(shiftsByAgencyId), dueAgencyIds).map((agencyId) =>
      attemptStep(`agency "${agencyId}"`, processAgency(agencyId)),
    ),
  );
}

/** Runs can repeat and overlap. */
export async function runScheduledJobs(dependencies: Dependencies): Promise<void> {
  const now = await dependencies.timeProvider.getNow();
  await Promise.all([
    attemptStep('the due actions', processDueActions(dependencies, now)),
    attemptStep('the pending emails', sendPendingEmails(dependencies, now)),
  ]);
}
