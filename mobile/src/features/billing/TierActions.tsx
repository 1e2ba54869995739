import { hasSubscribedToTier, PLAN_TIER_LABELS, type PlanTier } from '@dutymark/domain';

import { useCurrentAgency } from '../../data/currentAgency';
import { useIsTrialRunning } from '../../data/useIsTrialRunning';
import { usePlanChanges } from '../../data/usePlanChanges';
import { showToast } from '../../store/overlays';
import { Button } from '../../ui';

export function TierActions({ tier }: { tier: PlanTier }) {
  const { agency } = useCurrentAgency();
  const isTrialRunning = useIsTrialRunning();
  const { trialAction, subscribeAction } = usePlanChanges((newTier) =>
    showToast(`You’re now on ${PLAN_TIER_LABELS[newTier]}`),
  );
  const tierLabel = PLAN_TIER_LABELS[tier];
  return (
    <>
      {isTrialRunning && tier !== agency.planTier && (
        <Button
          label={`Try ${tierLabel} free`}
          variant="secondary"
          isBusy={trialAction.isPending}
          onPress={() => trialAction.run(tier)}
        />
      )}
      {!hasSubscribedToTier(agency, tier) && (
        <Button
          label={`Subscribe to ${tierLabel}`}
          isBusy={subscribeAction.isPending}
          onPress={() => subscribeAction.run(tier)}
        />
      )}
    </>
  );
}
