import type { IssuedInvite } from '@dutymark/domain';
import { chunk } from 'es-toolkit';
import { useState } from 'react';

import { useCallable } from '../../data/useCallable';

const IMPORT_BATCH_SIZE = 20;

/** Imports in batches to report progress. `invites` includes those of an attempt that failed later. */
export function useStaffImport() {
  const importStaff = useCallable('importStaff');
  const [invites, setInvites] = useState<IssuedInvite[]>([]);
  const [progress, setProgress] = useState({ processedCount: 0, totalCount: 0 });

  async function importRows(text: string, emails: string[]): Promise<void> {
    for (const [batchIndex, selectedEmails] of chunk(emails, IMPORT_BATCH_SIZE).entries()) {
      setProgress({ processedCount: batchIndex * IMPORT_BATCH_SIZE, totalCount: emails.length });
      const result = await importStaff({ text, isDryRun: false, selectedEmails });
      setInvites((earlierInvites) => [...earlierInvites, ...result.invites]);
    }
  }

  return { importRows, invites, progress };
}
