import { randomUUID } from 'node:crypto';

import {
  buildTestAgency,
  buildTestLine,
  buildTestMembership,
  buildTestShift,
  buildTestSite,
} from '@dutymark/domain/testing';

import { addWriteTime } from '../platform/addWriteTime';
import { getAgencyCollections } from '../platform/collections';
import { getDocuments } from '../platform/documents';
import { createTestBackend } from './createTestBackend';

/** Seeds a trial agency with an owner, one worker and one site. Members have no Auth account. */
export async function createTestAgency(agencyOverrides = {}, backend = createTestBackend()) {
  const agency = buildTestAgency({ id: randomUUID(), ...agencyOverrides });
  const agencyId = agency.id;
  const collections = getAgencyCollections(backend.dependencies.firestore, agencyId);

  async function seedDocument(collectionName, document) {
    await collections[collectionName].doc(document.id).set(document);
    return document;
  }

  async function seedMember({ pushToken = null, ...overrides } = {}) {
    const member = buildTestMembership({
      agencyId,
      agencyName: agency.name,
      userId: randomUUID(),
      ...overrides,
    });
    const { id, email, name } = member;
    await backend.rootCollections.users.doc(id).set({ id, authId: id, email, name, pushToken });
    return seedDocument('memberships', addWriteTime(member));
  }

  function seedSite(overrides = {}) {
    return seedDocument('sites', buildTestSite({ agencyId, id: randomUUID(), ...overrides }));
  }

  const [owner, worker, site] = await Promise.all([
    seedMember({ name: 'Priya Nair', role: 'admin', isOwner: true }),
    seedMember(),
    seedSite(),
    backend.rootCollections.agencies.doc(agencyId).set(agency),
  ]);
  const references = { agencyId, siteId: site.id, staffUserId: worker.userId };

  return {
    ...backend,
    backend,
    agency,
    collections,
    owner,
    worker,
    site,
    seedMember,
    seedSite,
    seedShift(overrides = {}) {
      return seedDocument(
        'shifts',
        addWriteTime(buildTestShift({ ...references, id: randomUUID(), ...overrides })),
      );
    },
    seedLine({ id = randomUUID(), ...overrides } = {}) {
      const line = buildTestLine({ ...references, id, shiftId: id, ...overrides });
      return seedDocument('timesheetLines', addWriteTime(line));
    },
    /** Calls through the wrapper as `member`, with `agencyId` added to `data`. */
    callAs: (member, name, data = {}) => backend.call(name, { agencyId, ...data }, member),
    readAgency: async () => (await backend.rootCollections.agencies.doc(agencyId).get()).data(),
    readDocument: async (collectionName, id) =>
      (await collections[collectionName].doc(id).get()).data(),
    readCollection: async (collectionName) => getDocuments(await collections[collectionName].get()),
  };
}
