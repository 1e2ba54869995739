import { countUsedSeats, formatCount, isWithinSeatLimit, type Membership } from '@dutymark/domain';
import { useState } from 'react';

import { useCurrentAgency } from '../../data/currentAgency';
import { Button, Row } from '../../ui';
import { UpgradeSheet } from './UpgradeSheet';

interface ImportActionsProps {
  /** Undefined until loaded. */
  members: Membership[] | undefined;
  inviteCount: number;
  onEdit: () => void;
  onSubmit: () => void;
}

export function ImportActions({ members, inviteCount, onEdit, onSubmit }: ImportActionsProps) {
  const { seatLimit } = useCurrentAgency().agency;
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
  const mainAction = isWithinSeatLimit(countUsedSeats(members ?? []) + inviteCount, seatLimit)
    ? { label: `Invite ${formatCount(inviteCount, 'person', 'people')}`, onPress: onSubmit }
    : { label: 'Get more seats', onPress: () => setIsUpgradeOpen(true) };
  return (
    <>
      <Row gap="sm" canWrap>
        <Button label="Edit list" variant="secondary" isFlexible onPress={onEdit} />
        <Button
          {...mainAction}
          isFlexible
          isDisabled={members === undefined || inviteCount === 0}
        />
      </Row>
      <UpgradeSheet
        isOpen={isUpgradeOpen}
        onClose={() => setIsUpgradeOpen(false)}
        addedSeatCount={inviteCount}
      />
    </>
  );
}
