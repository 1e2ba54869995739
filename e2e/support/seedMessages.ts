import { randomUUID } from 'node:crypto';

import { MESSAGE_KINDS } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';

/** Stores one message to `member` for each entry; by default an unread announcement, newest first. */
export function seedMessages(agency, member, overridesList) {
  const batch = agency.dependencies.firestore.batch();
  overridesList.forEach(({ topic = 'announcement', ...overrides }, index) => {
    const id = randomUUID();
    batch.set(agency.collections.messages.doc(id), {
      id,
      agencyId: agency.id,
      toUserId: member.userId,
      kind: MESSAGE_KINDS[topic],
      topic,
      title: 'Message from Priya Nair',
      body: 'Use gate 2 today.',
      shiftId: null,
      sentAt: TEST_NOW - index,
      readAt: null,
      ...overrides,
    });
  });
  return batch.commit();
}
