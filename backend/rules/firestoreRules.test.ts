import { randomUUID } from 'node:crypto';

import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { FIRESTORE_URL } from '../../dev/environment';
import { getAgencyCollections, getRootCollections } from '../src/platform/collections';
import { AGENCY_PATH, createRulesEnvironment } from './testing/rulesEnvironment';

const PROJECT_ID = `demo-rules-${randomUUID().slice(0, 8)}`;
const MEMBERS = ['colleague', 'worker', 'admin'];
const MESSAGE_PATH = `${AGENCY_PATH}/messages/seeded`;
const WORKER_RECORD_COLLECTIONS = [
  'shifts',
  'clockEvents',
  'chainHeads',
  'shiftNotes',
  'attendanceReports',
  'timesheetLines',
  'adjustments',
  'timeRequests',
];
const SERVER_ONLY_PATHS = [
  'invites/seeded',
  'signInTokens/seeded',
  'reservedUserIds/seeded',
  'rateLimits/seeded',
  'pendingEmails/seeded',
  `${AGENCY_PATH}/idempotencyRecords/seeded`,
];

// Each row is a seeded document with the actors that can get it and list its whole collection.
const ACCESS_MATRIX = [
  { path: 'users/worker', get: ['worker', 'revokedWorker'], list: [] },
  { path: AGENCY_PATH, data: { status: 'trial' }, get: MEMBERS, list: [] },
  { path: `${AGENCY_PATH}/memberships/worker`, get: ['worker', 'admin'], list: ['admin'] },
  { path: `${AGENCY_PATH}/sites/seeded`, data: { name: 'Oak House' }, get: MEMBERS, list: MEMBERS },
  {
    path: `${AGENCY_PATH}/shifts/offered`,
    data: { staffUserId: null, isOffered: true },
    get: MEMBERS,
    list: ['admin'],
  },
  {
    path: `${AGENCY_PATH}/shifts/unassigned`,
    data: { staffUserId: null, isOffered: false },
    get: ['admin'],
    list: ['admin'],
  },
  {
    path: `${AGENCY_PATH}/summaryExports/seeded`,
    data: { type: 'payroll', staffUserId: 'worker' },
    get: ['admin'],
    list: ['admin'],
  },
  {
    path: MESSAGE_PATH,
    data: { toUserId: 'worker', body: 'Hello', readAt: null },
    get: ['worker'],
    list: [],
  },
  ...WORKER_RECORD_COLLECTIONS.map((name) => ({
    path: `${AGENCY_PATH}/${name}/seeded`,
    data: { staffUserId: 'worker', isOffered: false },
    get: ['worker', 'admin'],
    list: ['admin'],
  })),
  ...SERVER_ONLY_PATHS.map((path) => ({
    path,
    data: { userId: 'worker', staffUserId: 'worker' },
    get: [],
    list: [],
  })),
];

function getCollectionPath(documentPath) {
  return documentPath.slice(0, documentPath.lastIndexOf('/'));
}

let rules;
beforeAll(async () => {
  const seededRows = ACCESS_MATRIX.filter(({ data }) => data);
  rules = await createRulesEnvironment(
    PROJECT_ID,
    Object.fromEntries(seededRows.map(({ path, data }) => [path, data])),
  );
});
afterAll(() => rules.dispose());

function listUpdatingActors(path, changes) {
  return rules.listAllowedActors((firestore) => updateDoc(doc(firestore, path), changes));
}

function listQueryingActors(collectionPath, ...filters) {
  return rules.listAllowedActors((firestore) =>
    getDocs(query(collection(firestore, collectionPath), ...filters)),
  );
}

it('has a matrix row for every collection of the backend', () => {
  const pathRecorder = { collection: (path) => path };
  const backendPaths = Object.values({
    ...getRootCollections(pathRecorder),
    ...getAgencyCollections(pathRecorder, 'agency-1'),
  });

  expect(new Set(ACCESS_MATRIX.map(({ path }) => getCollectionPath(path)))).toEqual(
    new Set(backendPaths),
  );
});

describe.each(ACCESS_MATRIX)('$path', ({ path, get, list }) => {
  it(`allows get by [${get}]`, async () => {
    expect(await rules.listAllowedActors((firestore) => getDoc(doc(firestore, path)))).toEqual(get);
  });

  it(`allows an unfiltered list by [${list}]`, async () => {
    expect(await listQueryingActors(getCollectionPath(path))).toEqual(list);
  });

  it('denies create', async () => {
    const createOwnDocument = (firestore, userId) =>
      setDoc(doc(firestore, getCollectionPath(path), String(userId)), {
        userId,
        staffUserId: userId,
        toUserId: userId,
        name: 'Created',
        pushToken: null,
        role: 'admin',
        status: 'active',
      });

    expect(await rules.listAllowedActors(createOwnDocument)).toEqual([]);
  });

  it('denies an update of server-owned fields', async () => {
    expect(
      await listUpdatingActors(path, { role: 'admin', status: 'active', planTier: 'enterprise' }),
    ).toEqual([]);
  });

  it('denies delete', async () => {
    expect(await rules.listAllowedActors((firestore) => deleteDoc(doc(firestore, path)))).toEqual(
      [],
    );
  });
});

describe('filtered queries', () => {
  it.each(WORKER_RECORD_COLLECTIONS)(
    'allows the worker and admins to list that worker’s %s',
    async (name) => {
      const actors = await listQueryingActors(
        `${AGENCY_PATH}/${name}`,
        where('staffUserId', '==', 'worker'),
      );

      expect(actors).toEqual(['worker', 'admin']);
    },
  );

  it('allows members to list offered shifts', async () => {
    expect(
      await listQueryingActors(`${AGENCY_PATH}/shifts`, where('isOffered', '==', true)),
    ).toEqual(MEMBERS);
  });

  it('allows only the recipient to list an inbox', async () => {
    expect(
      await listQueryingActors(`${AGENCY_PATH}/messages`, where('toUserId', '==', 'worker')),
    ).toEqual(['worker']);
  });

  it.each([
    [
      'one user’s active memberships',
      [
        ['userId', 'worker'],
        ['status', 'active'],
      ],
      ['worker', 'revokedWorker'],
    ],
    ['one user’s memberships in any status', [['userId', 'deactivated']], []],
    ['every active membership', [['status', 'active']], []],
  ])(
    'restricts the collection-group query for %s',
    async (_description, equalities, expectedActors) => {
      const filters = equalities.map(([field, value]) => where(field, '==', value));

      const actors = await rules.listAllowedActors((firestore) =>
        getDocs(query(collectionGroup(firestore, 'memberships'), ...filters)),
      );

      expect(actors).toEqual(expectedActors);
    },
  );
});

describe('client writes', () => {
  it.each([
    ['users/worker', { name: 'Amara O.' }],
    ['users/worker', { pushToken: 'token' }],
    ['users/worker', { pushToken: null }],
    [MESSAGE_PATH, { readAt: 1_800_000_000_000 }],
  ])('allows only the owner of %s to write %j', async (path, changes) => {
    expect(await listUpdatingActors(path, changes)).toEqual(['worker']);
  });

  it.each([
    ['an email', 'users/worker', { email: 'other@example.com' }],
    ['minAuthTime', 'users/worker', { minAuthTime: 0 }],
    ['a blank name', 'users/worker', { name: '  ' }],
    ['a name of 101 characters', 'users/worker', { name: 'a'.repeat(101) }],
    ['a numeric pushToken', 'users/worker', { pushToken: 7 }],
    ['a message body', MESSAGE_PATH, { readAt: 1, body: 'Edited' }],
    ['a readAt that is not an integer', MESSAGE_PATH, { readAt: 'today' }],
  ])('denies writing %s', async (_description, path, changes) => {
    expect(await listUpdatingActors(path, changes)).toEqual([]);
  });
});

// This test reads the coverage that the tests above produced, so it must be the last.
describe('coverage', () => {
  function listUnevaluatedPositions(nodes = []) {
    return nodes.flatMap(({ sourcePosition, values, children }) =>
      values ? listUnevaluatedPositions(children) : [sourcePosition],
    );
  }

  it('evaluated every rule expression', async () => {
    const response = await fetch(
      `${FIRESTORE_URL}/emulator/v1/projects/${PROJECT_ID}:ruleCoverage`,
    );
    const { report } = await response.json();

    expect(report).not.toHaveLength(0);
    expect(listUnevaluatedPositions(report)).toEqual([]);
  });
});
