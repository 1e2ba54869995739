import { SECOND_MS } from '@dutymark/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAction } from '../../data/useAction';
import type { LocationAccess } from '../../services/locationService';
import { useServices } from '../../services/ServicesContext';

// Android's quick settings switch location on or off without any app state change.
const POLL_INTERVAL_MS = 2 * SECOND_MS;

export interface LocationPermission {
  /** Undefined while the hook is disabled and until the first check completes. */
  access: LocationAccess | undefined;
  /** Whether `requestAccess` can still show the system prompt. */
  canPrompt: boolean;
  requestAccess: () => void;
}

export function useLocationPermission(isEnabled: boolean): LocationPermission {
  const { location } = useServices();
  const [isRequestRefused, setIsRequestRefused] = useState(false);
  const { data, refetch } = useQuery({
    queryKey: ['clockLocationAccess'],
    queryFn: () => location.getAccess(),
    enabled: isEnabled,
    gcTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const accessRequest = useAction(async () => {
    setIsRequestRefused((await location.requestAccess()) !== 'granted');
    await refetch();
  });

  // Android reports a refused permission as `undetermined`.
  const access = data === 'undetermined' && isRequestRefused ? 'denied' : data;
  return {
    access: isEnabled ? access : undefined,
    canPrompt: !isRequestRefused && (access === 'undetermined' || access === 'approximate'),
    requestAccess: accessRequest.run,
  };
}
