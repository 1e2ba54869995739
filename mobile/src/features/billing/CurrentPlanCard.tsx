import { formatLocalDate, getLocalDate, PLAN_TIER_LABELS } from '@dutymark/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { PlanBadge } from '../../components/PlanBadge';
import { SeatUsage } from '../../components/SeatUsage';
import { useCurrentAgency } from '../../data/currentAgency';
import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import { useIsTrialRunning } from '../../data/useIsTrialRunning';
import { useServices } from '../../services/ServicesContext';
import { Button, Card, Column, Row, Text } from '../../ui';

export function CurrentPlanCard({ usedSeatCount }: { usedSeatCount: number }) {
  const { agency, member } = useCurrentAgency();
  const { links } = useServices();
  const isTrialRunning = useIsTrialRunning();
  const getManageUrl = useCallable('getManageUrl');
  const manageAction = useAction(async () => links.openUrl((await getManageUrl({})).manageUrl));
  const trialEndDate = getLocalDate(agency.trialEndsAt, agency.timezone);

  return (
    <Card gap="lg">
      <Column>
        <Row gap="sm" justify="space-between" canWrap>
          <Text role="heading" variant="title">
            {PLAN_TIER_LABELS[agency.planTier]} plan
          </Text>
          <PlanBadge />
        </Row>
        {isTrialRunning && (
          <Text variant="caption" tone="muted">
            Free until {formatLocalDate(trialEndDate, 'long')}. No card needed.
          </Text>
        )}
      </Column>
      <SeatUsage usedSeatCount={usedSeatCount} />
      {member.isOwner && (
        <Button
          label="Manage subscription"
          icon={ExternalLink}
          variant="secondary"
          size="small"
          isBusy={manageAction.isPending}
          onPress={manageAction.run}
        />
      )}
    </Card>
  );
}
