import { TEST_NOW } from '@dutymark/domain/testing';
import { noop, range } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';

import { getDocuments } from '../../platform/documents';
import { createTestAgency } from '../../testing/createTestAgency';
import { deliverEmails } from '../deliverEmails';

/** Extends `createTestAgency` with failing and slow mailers. Restore all mocks after each test. */
export async function createEmailFixture() {
  const fixture = await createTestAgency();
  const { agency, collections, dependencies, rootCollections, worker } = fixture;
  jest.spyOn(logger, 'warn').mockImplementation(noop);

  return {
    ...fixture,
    failingMailer: { send: () => Promise.reject(new Error('Connection refused.')) },
    /** Each email advances `performance.now()` by `durationMs` without waiting. */
    createSlowMailer(durationMs) {
      jest.spyOn(performance, 'now').mockImplementation(() => fixture.emails.length * durationMs);
      return dependencies.mailer;
    },
    /** Delivers and returns `emailCount` emails with distinct addresses. */
    async deliverEmails(emailCount, mailer = dependencies.mailer) {
      const emails = range(emailCount).map((index) => ({
        to: `worker-${index}@example.com`,
        subject: 'Parking',
        text: 'Use gate 2.',
        html: '<p>Use gate 2.</p>',
      }));
      await deliverEmails(
        { ...dependencies, agency, collections, mailer, now: TEST_NOW },
        emails.map((email) => ({ toUserId: worker.userId, email })),
      );
      return emails;
    },
    readPendingEmails: async () =>
      getDocuments(await rootCollections.pendingEmails.get()).map(({ email }) => email),
  };
}
