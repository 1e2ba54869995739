import type { Shift } from '@dutymark/domain';
import { v4 as createUuid } from 'uuid';

import { getServerNow } from '../../data/serverTime';

/** `deviceTime` includes the measured offset, so a wrong phone clock cannot misdate the item. */
export function createOutboxFields({ agencyId, id }: Shift) {
  return { agencyId, shiftId: id, clientId: createUuid(), deviceTime: getServerNow() };
}
