import { includesDate, type DateRange, type Shift, type TimesheetLine } from '@dutymark/domain';
import type { CollectionReference } from 'firebase/firestore';
import { and, where } from 'firebase/firestore/lite';

import { useReconciledList } from './liveList/useReconciledList';

/** Everyone's shifts or lines whose `workDate` is in `period`. Only admins can read them. */
export function usePeriodRecords<Document extends Shift | TimesheetLine>(
  collection: CollectionReference<Document>,
  period: DateRange,
  isEnabled = true,
) {
  const { fromDate, toDate } = period;
  return useReconciledList({
    collection,
    filter: {
      key: ['period', fromDate, toDate],
      constraint: and(where('workDate', '>=', fromDate), where('workDate', '<=', toDate)),
      matchesDocument: ({ workDate }) => includesDate(period, workDate),
    },
    checksumField: 'revision',
    isEnabled,
  });
}
