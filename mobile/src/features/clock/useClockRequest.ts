import type { ClockEvent, DeviceReading, Shift } from '@dutymark/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { REQUEST_TIMEOUT_MS } from '../../data/callFunction';
import { getErrorDetails } from '../../data/errors';
import { getOwnShiftsKey } from '../../data/ownShifts';
import { PERSISTED_KEY_PREFIX } from '../../data/queryCache';
import { CLOCK_OFFSET_QUERY_KEY } from '../../data/serverTime';
import { useServices } from '../../services/ServicesContext';

type ClockCall = (reading: Omit<DeviceReading, 'location'>) => Promise<{ clockEvent: ClockEvent }>;

function applyClockEvent(shift: Shift, { shiftId, type, serverTime }: ClockEvent): Shift {
  if (shift.id !== shiftId || shift.status === 'completed') {
    return shift;
  }
  return type === 'in'
    ? { ...shift, status: 'clocked_in', clockInAt: serverTime }
    : { ...shift, status: 'completed', clockOutAt: serverTime };
}

/** The steps that clock-in and clock-out share. `isServerUnreachable` describes the last attempt. */
export function useClockRequest() {
  const { device, haptics } = useServices();
  const queryClient = useQueryClient();
  const [isServerUnreachable, setIsServerUnreachable] = useState(false);

  async function recordClockEvent(call: ClockCall): Promise<void> {
    const reading = { device: await device.getDeviceInfo(), deviceTime: Date.now() };
    const { clockEvent } = await call(reading);
    // The timer starts at 00:00 because `recordedAt` becomes the current server time. That does not
    // hold for a repeated call's event, or for a reply that arrived while the app was suspended.
    const isNewEvent = clockEvent.deviceTime === reading.deviceTime;
    if (isNewEvent && Date.now() - reading.deviceTime < REQUEST_TIMEOUT_MS) {
      queryClient.setQueryData(CLOCK_OFFSET_QUERY_KEY, clockEvent.recordedAt - Date.now());
    }
    // The connection can drop before the listener delivers the changed shift.
    queryClient.setQueryData<Shift[]>(
      [PERSISTED_KEY_PREFIX, ...getOwnShiftsKey(clockEvent.agencyId)],
      (shifts) => shifts?.map((shift) => applyClockEvent(shift, clockEvent)),
    );
  }

  async function sendClockRequest(call: ClockCall): Promise<void> {
    try {
      await recordClockEvent(call);
      haptics.playEffect('success');
    } catch (error) {
      const { reason } = getErrorDetails(error);
      setIsServerUnreachable(reason === 'timeout' || reason === 'unreachable');
      throw error;
    }
  }

  return { sendClockRequest, isServerUnreachable };
}
