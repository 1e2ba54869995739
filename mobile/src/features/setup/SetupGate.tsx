import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, type ReactNode } from 'react';

import { useCurrentAgency } from '../../data/currentAgency';
import { PERSISTED_KEY_PREFIX } from '../../data/queryCache';
import { useIsReadOnly } from '../../data/useIsReadOnly';
import { SetupChecklist } from './SetupChecklist';
import { useSetupProgress } from './useSetupProgress';

function getDismissalKey(agencyId: string) {
  return [PERSISTED_KEY_PREFIX, 'isSetupDismissed', agencyId];
}

/** Renders `children` unless the server has confirmed that a setup step is incomplete. */
export function SetupGate({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const { agency } = useCurrentAgency();
  const isReadOnly = useIsReadOnly();
  const { data: isDismissed = false } = useQuery<boolean>({
    queryKey: getDismissalKey(agency.id),
    queryFn: skipToken,
  });
  const progress = useSetupProgress(!isDismissed);
  const isComplete = progress !== undefined && !Object.values(progress).includes(null);

  const dismissSetup = useCallback(() => {
    queryClient.setQueryData(getDismissalKey(agency.id), true);
  }, [agency.id, queryClient]);

  // Dismissing a complete setup stops its listeners, in later sessions too.
  useEffect(() => {
    if (isComplete) {
      dismissSetup();
    }
  }, [dismissSetup, isComplete]);

  if (progress === undefined || isComplete || isDismissed || isReadOnly) {
    return children;
  }
  return <SetupChecklist progress={progress} onSkip={dismissSetup} />;
}
