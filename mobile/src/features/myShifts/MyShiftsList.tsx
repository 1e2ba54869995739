import { isShiftClaimable, type Shift } from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import { sortBy } from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotificationPrompt } from '../../components/NotificationPrompt';
import { OtherAgencyBanners } from '../../components/OtherAgencyBanners';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNow } from '../../data/serverTime';
import { useIsReadOnly } from '../../data/useIsReadOnly';
import { Button, EmptyState, GroupedList } from '../../ui';
import { MyShiftRow } from './MyShiftRow';
import { groupOwnShifts } from './myShiftSections';
import { NextShiftCard } from './NextShiftCard';
import { useOfferedShifts } from './useOfferedShifts';

const COLLAPSED_OFFER_COUNT = 3;

interface MyShiftsListProps {
  ownShifts: Shift[];
  onRefresh: () => void;
}

export function MyShiftsList({ ownShifts, onRefresh }: MyShiftsListProps) {
  const { timezone } = useCurrentAgency().agency;
  const now = useNow();
  const isReadOnly = useIsReadOnly();
  const offersResult = useOfferedShifts();
  const [isOfferListExpanded, setIsOfferListExpanded] = useState(false);

  const { nextShift, closedShifts, weekSections } = groupOwnShifts(ownShifts, timezone, now);
  const offers = sortBy(offersResult.data ?? [], ['startAt']).filter(
    (shift) => !isReadOnly && isShiftClaimable(shift, now),
  );
  const offerSection = {
    key: 'offers',
    title: 'Offered shifts',
    detail: offers.length > COLLAPSED_OFFER_COUNT && (
      <View style={styles.offerToggle}>
        <Button
          label={isOfferListExpanded ? 'Show fewer' : `Show all ${offers.length}`}
          variant="link"
          onPress={() => setIsOfferListExpanded(!isOfferListExpanded)}
        />
      </View>
    ),
    items: isOfferListExpanded ? offers : offers.slice(0, COLLAPSED_OFFER_COUNT),
  };

  function refreshShifts(): void {
    onRefresh();
    offersResult.refetch();
  }

  return (
    <GroupedList
      header={
        <>
          <OtherAgencyBanners />
          <ReadOnlyBanner />
          {nextShift && <NextShiftCard shift={nextShift} />}
          <NotificationPrompt />
          <TimezoneNote />
          {!nextShift && closedShifts.length === 0 && weekSections.length === 0 && (
            <EmptyState
              icon={CalendarDays}
              title="No shifts assigned."
              message={
                offers.length > 0
                  ? 'You can claim one of the offered shifts below.'
                  : 'We’ll let you know as soon as your agency adds one.'
              }
            />
          )}
        </>
      }
      sections={[
        { key: 'closed', title: 'Earlier today', items: closedShifts },
        ...weekSections.slice(0, 1),
        offerSection,
        ...weekSections.slice(1),
      ]}
      renderItem={(shift) => <MyShiftRow shift={shift} ownShifts={ownShifts} now={now} />}
      onRefresh={refreshShifts}
    />
  );
}

// The margin cancels the link's touch padding, so this heading is as tall as the others.
const styles = StyleSheet.create({ offerToggle: { marginVertical: -spacing.md } });
