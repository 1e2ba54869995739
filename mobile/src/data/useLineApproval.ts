import { formatCount, type TimesheetLine } from '@dutymark/domain';
import { chunk } from 'es-toolkit';
import { useState } from 'react';

import { showToast } from '../store/overlays';
import { useAction } from './useAction';
import { useCallable } from './useCallable';

const BATCH_LINE_COUNT = 200;

interface ApprovalProgress {
  processedCount: number;
  totalCount: number;
}

/** Approves lines at their displayed revisions. `onApproved` runs if the server skipped none. */
export function useLineApproval(onApproved?: () => void) {
  const approveTimesheetLines = useCallable('approveTimesheetLines');
  const [progress, setProgress] = useState<ApprovalProgress | null>(null);

  const { run, isPending } = useAction(async (lines: TimesheetLine[]) => {
    let changedCount = 0;
    for (const [batchIndex, batch] of chunk(lines, BATCH_LINE_COUNT).entries()) {
      setProgress({ processedCount: batchIndex * BATCH_LINE_COUNT, totalCount: lines.length });
      const { changedLineIds } = await approveTimesheetLines({
        lineIds: batch.map(({ id }) => id),
        expectedRevisions: Object.fromEntries(batch.map(({ id, revision }) => [id, revision])),
      });
      changedCount += changedLineIds.length;
    }
    if (changedCount > 0) {
      showToast(
        `Skipped ${formatCount(changedCount, 'line')} that changed just now. Check again before approving.`,
        'error',
      );
      return;
    }
    showToast(`${formatCount(lines.length, 'line')} approved`);
    onApproved?.();
  });

  return { approveLines: run, progress: isPending ? progress : null };
}
