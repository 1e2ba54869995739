import {
  countUsedSeats,
  findMinimumTier,
  formatTierCapacity,
  PLAN_TIER_LABELS,
  type Membership,
  type PlanTier,
} from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';

import { PlanRequestBanner } from '../../components/PlanRequestBanner';
import { SeatUsage } from '../../components/SeatUsage';
import { useCurrentAgency } from '../../data/currentAgency';
import { useMembers } from '../../data/members';
import { useIsTrialRunning } from '../../data/useIsTrialRunning';
import { usePlanChanges } from '../../data/usePlanChanges';
import { Button, Card, IconTile, ListRow, Sheet, Text } from '../../ui';

function OwnerActions({ tier, onUpgrade }: { tier: PlanTier; onUpgrade: () => void }) {
  const { agency } = useCurrentAgency();
  const isTrialRunning = useIsTrialRunning();
  const { trialAction, subscribeAction } = usePlanChanges(onUpgrade);
  const { run, isPending } = isTrialRunning ? trialAction : subscribeAction;
  if (!isTrialRunning && agency.requestedTier === tier) {
    return <PlanRequestBanner />;
  }
  return (
    <>
      <Text tone="muted">
        {isTrialRunning
          ? 'Upgrading is free during your trial, and needs no card.'
          : 'Upgrade, or free a seat by deactivating someone or revoking an invite.'}
      </Text>
      <Button
        label={`Upgrade to ${PLAN_TIER_LABELS[tier]}`}
        isBusy={isPending}
        onPress={() => run(tier)}
      />
    </>
  );
}

function AdminActions({ owner }: { owner: Membership }) {
  const navigation = useNavigation();
  return (
    <>
      <Text tone="muted">
        Only {owner.name}, the billing owner, can upgrade. You can also free a seat by deactivating
        someone or revoking an invite.
      </Text>
      <Button
        label="View billing"
        variant="secondary"
        onPress={() => navigation.navigate('Billing')}
      />
    </>
  );
}

interface UpgradeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The seats that the refused action needs. */
  addedSeatCount?: number;
  /** Called once the higher seat limit applies. */
  onUpgrade?: () => void;
}

export function UpgradeSheet({ addedSeatCount = 1, onUpgrade, ...sheetProps }: UpgradeSheetProps) {
  const { agency, member } = useCurrentAgency();
  const members = useMembers().data ?? [];
  const owner = members.find(({ isOwner }) => isOwner);
  const usedSeatCount = countUsedSeats(members);
  const tier = findMinimumTier(usedSeatCount + addedSeatCount);

  function handleUpgrade(): void {
    sheetProps.onClose();
    onUpgrade?.();
  }

  return (
    owner && (
      <Sheet
        {...sheetProps}
        title="Upgrade for more seats"
        subtitle={`You’re on the ${PLAN_TIER_LABELS[agency.planTier]} plan`}
      >
        <SeatUsage usedSeatCount={usedSeatCount} />
        <Card isFlush isHighlighted>
          <ListRow
            title={`${PLAN_TIER_LABELS[tier]} plan`}
            subtitle={formatTierCapacity(tier)}
            leading={<IconTile icon={CircleArrowUp} />}
          />
        </Card>
        {member.isOwner ? (
          <OwnerActions tier={tier} onUpgrade={handleUpgrade} />
        ) : (
          <AdminActions owner={owner} />
        )}
      </Sheet>
    )
  );
}
