import type { PushPayload } from '@dutymark/domain';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';
import { useCurrentAgency } from './currentAgency';

/** Calls `onPush` for each notification of the current agency that arrives in the foreground. */
export function usePushListener(onPush: (payload: PushPayload) => void): void {
  const { push } = useServices();
  const { agency } = useCurrentAgency();
  const handleMessage = useEffectEvent((payload: PushPayload) => {
    if (payload.agencyId === agency.id) {
      onPush(payload);
    }
  });
  useEffect(() => push.onMessage((payload) => handleMessage(payload)), [push]);
}
