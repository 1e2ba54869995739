import { createMemoryStorage } from '../../testing/createMemoryStorage';
import { AppError } from '../errors';
import { createOutbox } from './createOutbox';
import { collectSentTexts, submitNote, typeDraft } from './testing/outboxFixtures';

jest.useFakeTimers();

let storage;
let outbox;

/** Discards the in-memory state and its timers, as when the app is killed. */
async function restartApp() {
  jest.clearAllTimers();
  outbox = createOutbox(storage, 'worker-1');
  await outbox.synchronizeStorage();
}

function getDraftText() {
  return outbox.store.getState().drafts['shift-1']?.request.text;
}

beforeEach(async () => {
  storage = createMemoryStorage();
  await restartApp();
});

describe('sending', () => {
  beforeEach(async () => {
    await submitNote(outbox, 'first');
    await submitNote(outbox, 'second', 'agency-2');
  });

  it('sends the notes of every agency in order after a restart', async () => {
    await restartApp();

    expect(await collectSentTexts(outbox)).toEqual(['first', 'second']);
  });

  it('leaves nothing in storage after sending', async () => {
    await collectSentTexts(outbox);

    expect(storage.values.size).toBe(0);
  });

  it('sends each note once for concurrent runs', async () => {
    const textsByRun = await Promise.all([collectSentTexts(outbox), collectSentTexts(outbox)]);

    expect(textsByRun.flat()).toEqual(['first', 'second']);
  });

  it.each(['offline', 'timeout', 'unreachable', 'unauthenticated', 'write_conflict', 'unknown'])(
    'keeps the order after failure %s',
    async (reason) => {
      await outbox.sendPendingItems(jest.fn().mockRejectedValueOnce(new AppError(reason, '')));

      expect(await collectSentTexts(outbox)).toEqual(['first', 'second']);
    },
  );

  it('repeats the same request when the app is killed before the reply', async () => {
    const sendCall = jest.fn().mockReturnValueOnce(new Promise(() => {}));
    void outbox.sendPendingItems(sendCall);
    await jest.advanceTimersByTimeAsync(0);

    await restartApp();
    await outbox.sendPendingItems(sendCall);

    const [[interruptedCall], [repeatedCall]] = sendCall.mock.calls;
    expect(repeatedCall.request).toEqual(interruptedCall.request);
  });

  describe('after a permanent refusal of the first note', () => {
    let sendCall;
    beforeEach(async () => {
      sendCall = jest.fn().mockRejectedValueOnce(new AppError('not_clocked_in', ''));
      await outbox.sendPendingItems(sendCall);
      await restartApp();
    });

    it('sends the later note', () => {
      expect(sendCall.mock.lastCall[0].request.text).toBe('second');
    });

    it('keeps the text and the reason without sending it again', async () => {
      expect(await collectSentTexts(outbox)).toEqual([]);
      expect(outbox.store.getState().items).toMatchObject([
        { request: { text: 'first' }, delivery: { details: { reason: 'not_clocked_in' } } },
      ]);
    });

    it('sends it again on request', async () => {
      await outbox.retryItem(outbox.store.getState().items[0].request.clientId);

      expect(await collectSentTexts(outbox)).toEqual(['first']);
    });
  });
});

describe('drafts', () => {
  it.each([
    [1999, undefined],
    [2000, 'Lunch served'],
  ])('after %i ms idle restores %s', async (idleMs, expectedText) => {
    typeDraft(outbox, 'Lunch');
    await jest.advanceTimersByTimeAsync(1500);
    typeDraft(outbox, 'Lunch served');
    await jest.advanceTimersByTimeAsync(idleMs);

    await restartApp();

    expect(getDraftText()).toBe(expectedText);
  });

  it('replaces a saved draft with its note in one write', async () => {
    typeDraft(outbox, 'Lunch');
    await outbox.synchronizeStorage();
    storage.setItem.mockClear();

    await outbox.submitDraft('shift-1');

    expect(storage.setItem).toHaveBeenCalledTimes(1);
    await restartApp();
    expect(getDraftText()).toBeUndefined();
    expect(await collectSentTexts(outbox)).toEqual(['Lunch']);
  });

  it('submits a draft once for two presses', async () => {
    typeDraft(outbox, 'Lunch');

    await Promise.all([outbox.submitDraft('shift-1'), outbox.submitDraft('shift-1')]);

    expect(await collectSentTexts(outbox)).toEqual(['Lunch']);
  });

  it('discards a blank draft', async () => {
    await submitNote(outbox, ' \n');

    expect(await collectSentTexts(outbox)).toEqual([]);
  });
});

describe('storage failures', () => {
  it('does not overwrite a record that it failed to read', async () => {
    await submitNote(outbox, 'first');
    outbox = createOutbox(storage, 'worker-1');
    storage.getItem.mockRejectedValueOnce(new Error('SQLITE_BUSY'));

    await submitNote(outbox, 'second');

    expect(await collectSentTexts(outbox)).toEqual(['first', 'second']);
  });

  it('reports a failed write and still sends the note', async () => {
    storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));

    await submitNote(outbox, 'first');

    expect(outbox.store.getState().hasStorageError).toBe(true);
    expect(await collectSentTexts(outbox)).toEqual(['first']);
  });
});
