import {
  formatTierCapacity,
  isWithinSeatLimit,
  PLAN_TIER_LABELS,
  PLAN_TIERS,
  SEAT_LIMITS,
  type PlanTier,
} from '@dutymark/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useCurrentAgency } from '../../data/currentAgency';
import { Badge, ListRow, RowGroup, SectionHeading, Text, useTheme } from '../../ui';

interface TierListProps {
  usedSeatCount: number;
  selectedTier: PlanTier;
  onSelect: (tier: PlanTier) => void;
}

export function TierList({ usedSeatCount, selectedTier, onSelect }: TierListProps) {
  const { colors } = useTheme();
  const { agency, member } = useCurrentAgency();

  function renderTier(tier: PlanTier) {
    const isSelected = tier === selectedTier;
    const hasEnoughSeats = isWithinSeatLimit(usedSeatCount, SEAT_LIMITS[tier]);
    const capacity = formatTierCapacity(tier);
    const radioIcon = isSelected ? (
      <CircleCheck size={24} color={colors.accent} />
    ) : (
      <Circle size={24} color={hasEnoughSeats ? colors.inputBorder : colors.border} />
    );
    return (
      <ListRow
        key={tier}
        title={PLAN_TIER_LABELS[tier]}
        titleTone={hasEnoughSeats ? undefined : 'muted'}
        subtitle={hasEnoughSeats ? capacity : `${capacity} · you have ${usedSeatCount}`}
        leading={member.isOwner && radioIcon}
        trailing={tier === agency.planTier ? <Badge label="Current" tone="accent" /> : null}
        isChecked={isSelected}
        onPress={member.isOwner && hasEnoughSeats ? () => onSelect(tier) : undefined}
      />
    );
  }

  return (
    <>
      <SectionHeading title="Plans" />
      <RowGroup>{PLAN_TIERS.map(renderTier)}</RowGroup>
      <Text variant="caption" tone="muted" align="center">
        Every plan has every feature. Active and invited staff each use a seat; admins don’t.
      </Text>
    </>
  );
}
