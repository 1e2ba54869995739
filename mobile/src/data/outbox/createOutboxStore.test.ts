import { callables } from '@dutymark/domain';

import { createOutbox } from './createOutbox';
import { createMemoryStorage } from './testing/outboxFixtures';
import storedOutbox from './testing/storedOutbox.json';

// Phones hold records in this format. Migrate them instead of editing the fixture.
it('sends valid requests from a record in the format of version 1.0.0', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('outbox:worker-1', JSON.stringify(storedOutbox));
  const outbox = createOutbox(storage, 'worker-1');
  const requests = [];

  await outbox.synchronizeStorage();
  await outbox.submitDraft('shift-1');
  await outbox.sendPendingItems(async ({ name, request }) =>
    requests.push(callables[name].request.parse(request)),
  );

  expect(requests).toMatchObject([
    { cause: 'offline' },
    { text: 'Handover done.' },
    { text: 'Lunch served' },
  ]);
});
