import { useState } from 'react';

import { useAction } from '../../data/useAction';
import { isSeatLimitError } from './isSeatLimitError';

/** As `useAction`, but the seat limit opens an `UpgradeSheet`, and an upgrade repeats the action. */
export function useSeatAction(performAction: () => Promise<unknown>) {
  const [isOpen, setIsOpen] = useState(false);
  const action = useAction(async () => {
    try {
      await performAction();
    } catch (error) {
      if (!isSeatLimitError(error)) {
        throw error;
      }
      setIsOpen(true);
    }
  });
  return {
    ...action,
    upgradeSheetProps: { isOpen, onClose: () => setIsOpen(false), onUpgrade: action.run },
  };
}
