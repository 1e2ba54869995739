import { sortLines, sumLines, type TimeRequest, type TimesheetLine } from '@dutymark/domain';
import { partition, sortBy } from 'es-toolkit';

import { combineResults } from './combineResults';
import { useCurrentAgency } from './currentAgency';
import { useShiftRecords } from './shiftRecords';
import type { LiveResult } from './useLiveQuery';

export interface ShiftHours {
  /** The shift's own line, then its correction lines. Empty until it is clocked in or missed. */
  lines: TimesheetLine[];
  payableMin: number;
  /** Oldest first. */
  requests: TimeRequest[];
  pendingRequest: TimeRequest | undefined;
}

function buildShiftHours(lines: TimesheetLine[], requests: TimeRequest[]): ShiftHours {
  const [shiftLines, correctionLines] = partition(lines, (line) => line.correctedLineId === null);
  return {
    lines: [...shiftLines, ...sortLines(correctionLines)],
    payableMin: sumLines(lines).payableMin,
    requests: sortBy(requests, ['createdAt']),
    pendingRequest: requests.find(({ status }) => status === 'pending'),
  };
}

export function useShiftHours(shiftId: string): LiveResult<ShiftHours> {
  const { collections } = useCurrentAgency();
  const { data, ...result } = combineResults({
    lines: useShiftRecords(collections.timesheetLines, shiftId),
    requests: useShiftRecords(collections.timeRequests, shiftId),
  });
  return { ...result, data: data && buildShiftHours(data.lines, data.requests) };
}
