import { isShiftClosed } from '@dutymark/domain';
import { doc } from 'firebase/firestore';
import { useEffect } from 'react';

import { getAgencyCollections } from '../../data/collections';
import { getErrorDetails } from '../../data/errors';
import { useOutbox } from '../../data/outbox';
import { useNowSelector } from '../../data/serverTime';
import { useLiveQuery } from '../../data/useLiveQuery';
import { useServices } from '../../services/ServicesContext';

/** Submits the shift's draft when the shift closes or its author can no longer read it. */
export function DraftSubmitter({ agencyId, shiftId }: { agencyId: string; shiftId: string }) {
  const { firestore } = useServices().firebase;
  const outbox = useOutbox();
  const { data: shift, error } = useLiveQuery({
    key: ['draftShift', agencyId, shiftId],
    source: doc(getAgencyCollections(firestore, agencyId).shifts, shiftId),
  });
  const isClosed = useNowSelector((now) => shift && isShiftClosed(shift, now));
  const shouldSubmit = isClosed || getErrorDetails(error).reason === 'permission_denied';

  useEffect(() => {
    if (shouldSubmit) {
      void outbox.submitDraft(shiftId);
    }
  }, [outbox, shiftId, shouldSubmit]);

  return null;
}
