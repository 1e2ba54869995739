import {
  isAgencyCallable,
  type CallableInput,
  type CallableName,
  type CallableResult,
} from '@dutymark/domain';
import { use, useCallback } from 'react';

import { useServices } from '../services/ServicesContext';
import { CurrentAgencyContext } from './currentAgency';
import { callFunction, type CallableRequest } from './callFunction';

/** Returns a stable function that calls `name`, adding the current `agencyId` where required. */
export function useCallable<Name extends CallableName>(
  name: Name,
): (input: CallableInput<Name>) => Promise<CallableResult<Name>> {
  const { functions } = useServices().firebase;
  const agencyId = use(CurrentAgencyContext)?.agency.id;
  return useCallback(
    (input) => {
      const request = isAgencyCallable(name) ? { ...input, agencyId } : input;
      return callFunction(functions, name, request as CallableRequest<Name>);
    },
    [agencyId, functions, name],
  );
}
