import { noop } from 'es-toolkit';
import {
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { useState } from 'react';

import { sendRequest } from '../../data/callFunction';
import { useCurrentAgency, type CurrentAgency } from '../../data/currentAgency';
import { getServerNow } from '../../data/serverTime';
import { MAX_UNREAD_COUNT, queryUnreadMessages } from '../../data/unreadMessages';
import { useLiveQuery } from '../../data/useLiveQuery';

const PAGE_SIZE = 30;
// With the unread listener's own limit, Firestore would answer from that listener's partial view.
const MARK_BATCH_SIZE = 2 * MAX_UNREAD_COUNT;

/** The signed-in user's messages, newest first. Each page extends the live query. */
export function useInboxMessages() {
  const { agency, collections, member } = useCurrentAgency();
  const [messageLimit, setMessageLimit] = useState(PAGE_SIZE);
  const result = useLiveQuery({
    // The key omits the limit, so the loaded pages stay on screen while the next one loads.
    key: ['inboxMessages', agency.id],
    source: query(
      collections.messages,
      where('toUserId', '==', member.userId),
      orderBy('sentAt', 'desc'),
      limit(messageLimit),
    ),
    isPersisted: true,
  });
  const hasNextPage = (result.data?.length ?? 0) >= messageLimit;

  function loadNextPage(): void {
    if (hasNextPage) {
      setMessageLimit(messageLimit + PAGE_SIZE);
    }
  }

  return { result, loadNextPage };
}

/** Firestore queues the write while offline. After a failure the message stays unread. */
export function markMessageRead({ collections }: CurrentAgency, messageId: string): void {
  updateDoc(doc(collections.messages, messageId), { readAt: getServerNow() }).catch(noop);
}

export async function markAllMessagesRead(currentAgency: CurrentAgency): Promise<void> {
  const unreadQuery = query(queryUnreadMessages(currentAgency), limit(MARK_BATCH_SIZE));
  const { docs } = await sendRequest(() => getDocsFromServer(unreadQuery));
  if (docs.length > 0) {
    const batch = writeBatch(unreadQuery.firestore);
    docs.forEach(({ ref }) => batch.update(ref, { readAt: getServerNow() }));
    await sendRequest(() => batch.commit());
  }
  if (docs.length === MARK_BATCH_SIZE) {
    await markAllMessagesRead(currentAgency);
  }
}
