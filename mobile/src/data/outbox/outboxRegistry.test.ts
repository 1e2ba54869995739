import { createMemoryStorage } from '../../testing/createMemoryStorage';
import { createOutbox } from './createOutbox';
import { deleteOutbox, getOutbox } from './outboxRegistry';
import { collectSentTexts, submitNote } from './testing/outboxFixtures';

jest.useFakeTimers();

let storage;
beforeEach(async () => {
  storage = createMemoryStorage();
  await submitNote(createOutbox(storage, 'worker-1'), 'Handover done.');
});

it('keeps the outboxes of two users on one phone separate', async () => {
  expect(await collectSentTexts(getOutbox(storage, 'worker-2'))).toEqual([]);
  expect(await collectSentTexts(getOutbox(storage, 'worker-1'))).toEqual(['Handover done.']);
});

it('deletes an outbox from memory and storage', async () => {
  await deleteOutbox(storage, 'worker-1');

  expect(storage.values.size).toBe(0);
  expect(await collectSentTexts(getOutbox(storage, 'worker-1'))).toEqual([]);
});
