import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

export const AGENCY_PATH = 'agencies/agency-1';
const MIN_AUTH_TIME_S = 1_800_000_000;

/** Maps each actor to its user id. `worker` owns the seeded documents. */
const USER_IDS = {
  signedOut: null,
  nonMember: 'non-member',
  invited: 'invited',
  deactivated: 'deactivated',
  otherAgencyAdmin: 'other-admin',
  colleague: 'colleague',
  worker: 'worker',
  revokedWorker: 'worker',
  admin: 'admin',
};

const ACTORS = Object.keys(USER_IDS);

function buildMembershipEntry(agencyPath, userId, role, status) {
  return [
    `${agencyPath}/memberships/${userId}`,
    { userId, role, status, minAuthTime: MIN_AUTH_TIME_S * 1000 },
  ];
}

// The inactive members are admins, so that only their status can be what denies them.
const BASE_DOCUMENTS = Object.fromEntries([
  [
    'users/worker',
    {
      name: 'Amara Obi',
      email: 'amara@example.com',
      pushToken: null,
      minAuthTime: MIN_AUTH_TIME_S * 1000,
    },
  ],
  buildMembershipEntry(AGENCY_PATH, 'invited', 'admin', 'invited'),
  buildMembershipEntry(AGENCY_PATH, 'deactivated', 'admin', 'deactivated'),
  buildMembershipEntry(AGENCY_PATH, 'colleague', 'staff', 'active'),
  buildMembershipEntry(AGENCY_PATH, 'worker', 'staff', 'active'),
  buildMembershipEntry(AGENCY_PATH, 'admin', 'admin', 'active'),
  buildMembershipEntry('agencies/agency-2', 'other-admin', 'admin', 'active'),
]);

/** Loads firestore.rules into `projectId` and seeds the actors and `documentsByPath`. */
export async function createRulesEnvironment(projectId, documentsByPath) {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const entries = Object.entries({ ...BASE_DOCUMENTS, ...documentsByPath });
    await Promise.all(entries.map(([path, data]) => setDoc(doc(firestore, path), data)));
  });

  function createClient(actor) {
    const authTime = actor === 'revokedWorker' ? MIN_AUTH_TIME_S - 1 : MIN_AUTH_TIME_S;
    const context = USER_IDS[actor]
      ? environment.authenticatedContext(USER_IDS[actor], { auth_time: authTime })
      : environment.unauthenticatedContext();
    return context.firestore();
  }
  const clients = Object.fromEntries(ACTORS.map((actor) => [actor, createClient(actor)]));

  async function isAllowed(actor, operation) {
    try {
      await operation(clients[actor], USER_IDS[actor]);
      return true;
    } catch (error) {
      expect(error.code).toBe('permission-denied');
      return false;
    }
  }

  return {
    /** Runs `operation(firestore, userId)` as every actor and returns those for whom it succeeds. */
    async listAllowedActors(operation) {
      const results = await Promise.all(ACTORS.map((actor) => isAllowed(actor, operation)));
      return ACTORS.filter((_, index) => results[index]);
    },
    dispose: () => environment.cleanup(),
  };
}
