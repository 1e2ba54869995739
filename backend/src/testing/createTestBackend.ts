import { randomUUID } from 'node:crypto';

import { TEST_NOW } from '@dutymark/domain/testing';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getRootCollections } from '../platform/collections';
import { executeCallable } from '../platform/executeCallable';
import { consumeRateLimit } from '../platform/rateLimits';

/**
 * Returns an in-process backend with a settable clock and recording senders. It uses its own
 * emulator project, so tests share no data. Assign to `dependencies` to inject a failure.
 */
export function createTestBackend(projectId = `demo-${randomUUID().slice(0, 18)}`) {
  const app = initializeApp({ projectId }, randomUUID());
  const emails = [];
  const pushes = [];
  let now = TEST_NOW;

  const dependencies = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    timeProvider: { getNow: async () => now },
    mailer: { send: async (email) => void emails.push(email) },
    pushSender: { send: async (token, payload) => void pushes.push({ token, payload }) },
    billingService: {
      getPlan: async (agency) => ({ status: agency.status, tier: agency.planTier }),
      startSubscription: async () => 'active',
      cancelSubscription: async () => {},
      manageUrl: async () => 'https://billing.example.com',
    },
    linkConfig: {
      baseUrl: 'https://links.example.com',
      appleTeamId: 'ABCDE12345',
      androidCertificateFingerprints: ['AA:BB'],
      appStoreUrl: 'https://apps.example.com/ios',
      playStoreUrl: 'https://apps.example.com/android',
    },
  };

  return {
    dependencies,
    rootCollections: getRootCollections(dependencies.firestore),
    emails,
    pushes,
    setNow(instant) {
      now = instant;
    },
    seedRateLimit(use) {
      const { firestore } = dependencies;
      return firestore.runTransaction((transaction) =>
        consumeRateLimit(transaction, { firestore, now }, use),
      );
    },
    /** Calls through the wrapper as `user` (`{ userId, authTime? }`), or signed out. */
    call(name, data = {}, user = null) {
      const caller = user && { userId: user.userId, authTime: user.authTime ?? Date.now() };
      return executeCallable(name, { data, caller, clientAddress: '127.0.0.1' }, dependencies);
    },
  };
}
