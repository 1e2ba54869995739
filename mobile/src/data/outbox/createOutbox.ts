import { SECOND_MS } from '@dutymark/domain';
import { debounce, omit } from 'es-toolkit';

import type { KeyValueStorage } from '../../services/services';
import { getErrorDetails, type ErrorReason } from '../errors';
import { createOutboxStore } from './createOutboxStore';
import type { Delivery, NoteDraft, OutboxCall } from './outboxState';

const DRAFT_AUTOSAVE_DELAY_MS = 2 * SECOND_MS;

/** Refusals that a repeat of the same call would receive again. Every other failure is retried. */
const PERMANENT_REASONS: readonly ErrorReason[] = [
  'invalid_input',
  'not_clocked_in',
  'not_found',
  'outside_window',
  'permission_denied',
  'shift_cancelled',
];

type SendCall = (call: OutboxCall) => Promise<unknown>;

async function attemptCall(sendCall: SendCall, call: OutboxCall): Promise<Delivery> {
  try {
    await sendCall(call);
    return { status: 'sent' };
  } catch (error) {
    const details = getErrorDetails(error);
    return PERMANENT_REASONS.includes(details.reason)
      ? { status: 'refused', details }
      : { status: 'pending' };
  }
}

/** One user's drafts and unsent calls in all agencies. The server dedupes on `clientId`. */
export function createOutbox(storage: KeyValueStorage, userId: string) {
  const { store, synchronizeStorage, clearState } = createOutboxStore(storage, userId);
  const scheduleAutosave = debounce(() => void synchronizeStorage(), DRAFT_AUTOSAVE_DELAY_MS);
  let isSending = false;

  function enqueueCall(call: OutboxCall): Promise<void> {
    store.setState(({ items }) => ({
      items: [...items, { ...call, delivery: { status: 'pending' } }],
    }));
    return synchronizeStorage();
  }

  function setDelivery(clientId: string, delivery: Delivery): Promise<void> {
    store.setState(({ items }) => ({
      items: items.map((item) =>
        item.request.clientId === clientId ? { ...item, delivery } : item,
      ),
    }));
    return synchronizeStorage();
  }

  function removeItem(clientId: string): Promise<void> {
    store.setState(({ items }) => ({
      items: items.filter(({ request }) => request.clientId !== clientId),
    }));
    return synchronizeStorage();
  }

  /** Each edit needs a new `clientId`: the server may already hold the previous text. */
  function updateDraft(draft: NoteDraft): void {
    const { shiftId, text } = draft.request;
    store.setState(({ drafts }) => ({
      drafts: text === '' ? omit(drafts, [shiftId]) : { ...drafts, [shiftId]: draft },
    }));
    scheduleAutosave();
  }

  /** Turns the shift's draft into a pending note; a blank draft is discarded. */
  function submitDraft(shiftId: string): Promise<void> {
    const { [shiftId]: draft, ...drafts } = store.getState().drafts;
    store.setState({ drafts });
    return draft?.request.text.trim()
      ? enqueueCall({ name: 'addNote', request: draft.request })
      : synchronizeStorage();
  }

  function findPendingItem() {
    return store.getState().items.find(({ delivery }) => delivery.status === 'pending');
  }

  /** Sends pending items one at a time, oldest first, and stops at a retryable failure. */
  async function sendPendingItems(sendCall: SendCall): Promise<void> {
    await synchronizeStorage();
    if (isSending) {
      return;
    }
    isSending = true;
    for (let item = findPendingItem(); item !== undefined; item = findPendingItem()) {
      const delivery = await attemptCall(sendCall, item);
      if (delivery.status === 'pending') {
        break;
      }
      await setDelivery(item.request.clientId, delivery);
    }
    isSending = false;
  }

  return {
    store,
    synchronizeStorage,
    clearState,
    enqueueCall,
    retryItem: (clientId: string) => setDelivery(clientId, { status: 'pending' }),
    removeItem,
    updateDraft,
    submitDraft,
    sendPendingItems,
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
