import type { CallableInput, ShiftChangeResult } from '@dutymark/domain';

import { useCallable } from './useCallable';
import { useIdempotencyKey } from './useIdempotencyKey';

export type ShiftUpdate = Omit<CallableInput<'updateShift'>, 'idempotencyKey'>;

export function useUpdateShift(): (update: ShiftUpdate) => Promise<ShiftChangeResult> {
  const updateShift = useCallable('updateShift');
  const { getKey, resetKey } = useIdempotencyKey();
  return async (update) => {
    const result = await updateShift({ ...update, idempotencyKey: getKey(update) });
    resetKey();
    return result;
  };
}
