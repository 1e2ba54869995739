// Version 1.0.0 wrote storedData.v1.json, and 1.1.0 added storedData.v1.1.json to it. Never
// regenerate them: a change that fails these tests needs a migration.
import { DAY_MS } from '@dutymark/domain';
import { TEST_DEVICE } from '@dutymark/domain/testing';

import { createOutbox } from '../../mobile/src/data/outbox/createOutbox';
import { runScheduledJobs } from '../src/jobs/runScheduledJobs';
import { getAgencyCollections } from '../src/platform/collections';
import { getDocuments } from '../src/platform/documents';
import { createTestBackend } from '../src/testing/createTestBackend';
import addedData from './testing/storedData.v1.1.json';
import storedData from './testing/storedData.v1.json';

const { now, agencyId, ownerId, workerId, runningShiftId, documents, phoneStorage } = storedData;

let backend, collections;

function writeDocuments(documentsByPath) {
  const { firestore } = backend.dependencies;
  return Promise.all(
    Object.entries(documentsByPath).map(([path, data]) => firestore.doc(path).set(data)),
  );
}

beforeEach(async () => {
  backend = createTestBackend();
  backend.setNow(now);
  collections = getAgencyCollections(backend.dependencies.firestore, agencyId);
  await writeDocuments(documents);
});

function callAs(userId, name, request) {
  return backend.call(name, { agencyId, ...request }, { userId });
}

function verifyChain() {
  return callAs(ownerId, 'verifyAuditChain', { staffUserId: workerId });
}

it('verifies the stored chain', async () => {
  expect(await verifyChain()).toMatchObject({ isValid: true, eventCount: 5 });
});

it('extends the stored chain by closing the running shift', async () => {
  await callAs(workerId, 'clockOut', {
    shiftId: runningShiftId,
    deviceTime: now,
    location: null,
    device: TEST_DEVICE,
  });

  expect(await verifyChain()).toMatchObject({ isValid: true, eventCount: 6 });
});

it('exports the stored lines', async () => {
  const { csv } = await callAs(ownerId, 'exportTimesheet', {
    fromDate: '2027-01-11',
    toDate: '2027-01-17',
  });

  expect(csv.trimEnd().split('\r\n').slice(1)).toEqual([
    'Şule Öztürk,Oak House,2027-01-11,2027-01-11 09:00,2027-01-11 17:30,2027-01-11 09:00,2027-01-11 17:30,8.50,-30,Unpaid break,off-site clock-out',
    'Şule Öztürk,Oak House,2027-01-12,2027-01-12 09:00,2027-01-12 17:30,2027-01-12 09:00,2027-01-12 17:30,8.50,-30,Unpaid break,auto clock-out',
    'Şule Öztürk,Oak House,2027-01-13,2027-01-13 09:00,2027-01-13 17:30,,,0.00,480,No signal,missed',
    'Şule Öztürk,Oak House,2027-01-14,2027-01-11 09:00,2027-01-11 17:30,,,0.00,-15,Left early,',
    'Şule Öztürk,Oak House,2027-01-14,2027-01-14 09:00,2027-01-14 17:30,2027-01-14 09:00,,0.00,0,,',
  ]);
});

it('summarizes a stored approved line, which has no carriedToDate', async () => {
  const { csv } = await callAs(ownerId, 'exportSiteSummary', {
    fromDate: '2027-01-11',
    toDate: '2027-01-11',
  });

  expect(csv).toContain('\r\nOak House,510,510,-30,480,8.00\r\n');
});

it('runs the job on the stored shifts', async () => {
  backend.setNow(now + 2 * DAY_MS);

  await runScheduledJobs(backend.dependencies);

  const shifts = getDocuments(await collections.shifts.orderBy('workDate').get());
  expect(shifts.map(({ status }) => status)).toEqual([
    'completed',
    'completed',
    'missed',
    'completed',
    'missed',
  ]);
});

it('sends the stored outbox and draft', async () => {
  const storage = {
    getItem: async (key) => phoneStorage[key],
    setItem: async () => {},
    removeItem: async () => {},
  };
  const outbox = createOutbox(storage, workerId);
  await outbox.synchronizeStorage();

  await outbox.submitDraft(runningShiftId);
  await outbox.sendPendingItems(({ name, request }) => callAs(workerId, name, request));

  expect(outbox.store.getState().items).toMatchObject([
    { request: { text: 'Written offline.' }, delivery: { status: 'sent' } },
    { request: { type: 'out' }, delivery: { status: 'sent' } },
    { request: { text: 'Unfinished draft.' }, delivery: { status: 'sent' } },
  ]);
});

describe('with the records of version 1.1.0', () => {
  beforeEach(() => writeDocuments(addedData.documents));

  it.each([
    ['omits a carried line from its closed date', '2027-01-09', []],
    [
      'counts a carried line on the next date',
      '2027-01-10',
      [expect.stringMatching(/,120,2\.00$/)],
    ],
  ])('%s', async (_, date, expectedRows) => {
    const { csv } = await callAs(ownerId, 'exportPayrollSummary', { fromDate: date, toDate: date });

    expect(csv.trimEnd().split('\r\n').slice(1)).toEqual(expectedRows);
  });

  it('sends a stored email', async () => {
    await runScheduledJobs(backend.dependencies);

    expect(backend.emails).toContainEqual(
      expect.objectContaining({ text: expect.stringContaining('Thanks for covering.') }),
    );
  });
});
