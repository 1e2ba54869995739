import { PLAN_TIER_LABELS, type PlanTier } from '@dutymark/domain';

import { requestConfirmation, showToast } from '../store/overlays';
import { useAction } from './useAction';
import { useCallable } from './useCallable';

/** The owner's two ways to change tier. `onTierChange` is not called for a pending request. */
export function usePlanChanges(onTierChange: (tier: PlanTier) => void) {
  const changeTrialTier = useCallable('changeTrialTier');
  const startSubscription = useCallable('startSubscription');

  const trialAction = useAction(async (tier: PlanTier) => {
    await changeTrialTier({ tier });
    onTierChange(tier);
  });

  const subscribeAction = useAction(async (tier: PlanTier) => {
    const tierLabel = PLAN_TIER_LABELS[tier];
    const isConfirmed = await requestConfirmation({
      title: `Subscribe to ${tierLabel}?`,
      message: 'This is a paid plan. The invoice goes to your email address.',
      confirmLabel: 'Subscribe',
    });
    if (!isConfirmed) {
      return;
    }
    const { isPending } = await startSubscription({ tier });
    if (isPending) {
      showToast(`${tierLabel} plan requested`);
    } else {
      onTierChange(tier);
    }
  });

  return { trialAction, subscribeAction };
}
