import { SECOND_MS } from '@dutymark/domain';
import { use, useEffect } from 'react';

import { CurrentAgencyContext } from '../../data/currentAgency';
import {
  sendCallAsUser,
  useOutbox,
  useOutboxSelector,
  type Delivery,
  type OutboxItem,
} from '../../data/outbox';
import { useIsForeground } from '../../data/useIsForeground';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../../store/connectivity';
import { showToast } from '../../store/overlays';
import { useSessionStore } from '../../store/session';
import { DraftSubmitter } from './DraftSubmitter';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

function countItems(items: OutboxItem[], status: Delivery['status']): number {
  return items.filter(({ delivery }) => delivery.status === status).length;
}

/** Stores and sends the outbox on a new item, a connectivity or foreground change, and a timer. */
export function OutboxSync() {
  const { firebase } = useServices();
  const userId = useSessionStore((state) => state.userId ?? '');
  const hasAccountScreen = use(CurrentAgencyContext) !== null;
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const pendingCount = useOutboxSelector(({ items }) => countItems(items, 'pending'));
  const openDrafts = useOutboxSelector(({ drafts }) =>
    Object.values(drafts).filter(({ shouldSubmitOnClose }) => shouldSubmitOnClose),
  );

  useEffect(() => {
    function sendPendingItems(): void {
      void outbox.sendPendingItems((call) => sendCallAsUser(firebase, userId, call));
    }
    sendPendingItems();
    if (isOnline && pendingCount > 0) {
      const interval = setInterval(sendPendingItems, RETRY_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [firebase, isForeground, isOnline, outbox, pendingCount, userId]);

  useEffect(
    () =>
      outbox.store.subscribe(({ items }, previous) => {
        const hasNewRefusal = countItems(items, 'refused') > countItems(previous.items, 'refused');
        if (previous.isRestored && hasNewRefusal && hasAccountScreen) {
          showToast('A note or report couldn’t be sent. It’s kept under Account.', 'error');
        }
      }),
    [hasAccountScreen, outbox],
  );

  return openDrafts.map(({ request: { agencyId, shiftId } }) => (
    <DraftSubmitter key={shiftId} agencyId={agencyId} shiftId={shiftId} />
  ));
}
