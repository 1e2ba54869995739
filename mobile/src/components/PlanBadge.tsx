import { countTrialDaysLeft, formatCount, type PlanState } from '@dutymark/domain';

import { useCurrentAgency } from '../data/currentAgency';
import { useNowSelector } from '../data/serverTime';
import { usePlanState } from '../data/usePlanState';
import { Badge, type BadgeProps } from '../ui';

export function PlanBadge() {
  const { agency } = useCurrentAgency();
  const planState = usePlanState();
  const trialDayCount = useNowSelector((now) => countTrialDaysLeft(agency, now));
  const trialLabel = `${formatCount(trialDayCount, 'trial day')} left`;
  const badges: Record<PlanState, BadgeProps> = {
    trial: { label: trialLabel, tone: 'accent' },
    trial_ending: { label: trialLabel, tone: 'warning' },
    trial_ended: { label: 'Trial ended', tone: 'danger' },
    active: { label: 'Active', tone: 'success' },
    grace_period: { label: 'Payment due', tone: 'warning' },
    grace_period_ended: { label: 'Overdue', tone: 'danger' },
    cancelled: { label: 'Cancelled', tone: 'danger' },
  };
  return <Badge {...badges[planState]} />;
}
