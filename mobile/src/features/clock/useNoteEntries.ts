import { useMemo } from 'react';

import { useCurrentAgency } from '../../data/currentAgency';
import { useOutboxSelector } from '../../data/outbox';
import { useShiftRecords } from '../../data/shiftRecords';
import { mergeNoteEntries } from './noteEntries';

/** `entries` includes the outbox's notes even while `notesResult` has no data. */
export function useNoteEntries(shiftId: string) {
  const { collections } = useCurrentAgency();
  const notesResult = useShiftRecords(collections.shiftNotes, shiftId);
  const shiftItems = useOutboxSelector(({ items }) =>
    items.filter(({ request }) => request.shiftId === shiftId),
  );
  const entries = useMemo(
    () => mergeNoteEntries(notesResult.data ?? [], shiftItems),
    [notesResult.data, shiftItems],
  );
  return { entries, notesResult };
}
