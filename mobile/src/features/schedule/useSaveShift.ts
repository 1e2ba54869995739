import type { SeriesScope, Shift } from '@dutymark/domain';

import { useCurrentAgency } from '../../data/currentAgency';
import { useCallable } from '../../data/useCallable';
import { useIdempotencyKey } from '../../data/useIdempotencyKey';
import { useUpdateShift } from '../../data/useUpdateShift';
import { showShiftChangeResult } from '../../store/contactPrompt';
import { buildCreateRequest, buildShiftUpdate, type ShiftFormOutput } from './shiftFormValues';
import { useCloseToSchedule } from './useCloseToSchedule';

/** Returns the form's submit function. It creates shifts unless `editedShift` is given. */
export function useSaveShift(editedShift: Shift | undefined, seriesScope: SeriesScope) {
  const { timezone } = useCurrentAgency().agency;
  const createShifts = useCallable('createShifts');
  const updateShift = useUpdateShift();
  const { getKey } = useIdempotencyKey();
  const closeToSchedule = useCloseToSchedule();

  return async (values: ShiftFormOutput): Promise<void> => {
    if (editedShift) {
      const update = buildShiftUpdate(editedShift, values, timezone);
      showShiftChangeResult(await updateShift({ ...update, seriesScope }), 'updated');
    } else {
      const request = buildCreateRequest(values);
      const { shiftIds } = await createShifts({ ...request, idempotencyKey: getKey(request) });
      showShiftChangeResult({ changedCount: shiftIds.length, urgentUserIds: [] }, 'created');
    }
    closeToSchedule(values.date);
  };
}
