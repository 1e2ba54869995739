import { Mutex } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../services/services';
import type { OutboxState, StoredOutbox } from './outboxState';

const EMPTY_OUTBOX: StoredOutbox = { items: [], drafts: {} };

/** Returns the outbox state of `userId` and the function that stores it on the phone. */
export function createOutboxStore(storage: KeyValueStorage, userId: string) {
  const storageKey = `outbox:${userId}`;
  const storageMutex = new Mutex();
  const store = createStore<OutboxState>(() => ({
    ...EMPTY_OUTBOX,
    isRestored: false,
    savedDrafts: {},
    hasStorageError: false,
  }));

  async function restoreState(): Promise<void> {
    const json = await storage.getItem(storageKey);
    const storedOutbox = json === null ? EMPTY_OUTBOX : (JSON.parse(json) as StoredOutbox);
    store.setState(({ items, drafts }) => ({
      items: [...storedOutbox.items, ...items],
      drafts: { ...storedOutbox.drafts, ...drafts },
      isRestored: true,
    }));
  }

  async function writeState(): Promise<void> {
    const { drafts, items: allItems } = store.getState();
    const items = allItems.filter(({ delivery }) => delivery.status !== 'sent');
    if (items.length === 0 && Object.keys(drafts).length === 0) {
      await storage.removeItem(storageKey);
    } else {
      await storage.setItem(storageKey, JSON.stringify({ items, drafts } satisfies StoredOutbox));
    }
    store.setState({ savedDrafts: drafts, hasStorageError: false });
  }

  /** Merges the stored record before the first write. A failure sets `hasStorageError`. */
  async function synchronizeStorage(): Promise<void> {
    await storageMutex.acquire();
    try {
      if (!store.getState().isRestored) {
        await restoreState();
      }
      await writeState();
    } catch {
      store.setState({ hasStorageError: true });
    } finally {
      storageMutex.release();
    }
  }

  async function clearState(): Promise<void> {
    await synchronizeStorage();
    store.setState({ ...EMPTY_OUTBOX, isRestored: true });
    await synchronizeStorage();
  }

  return { store, synchronizeStorage, clearState };
}
