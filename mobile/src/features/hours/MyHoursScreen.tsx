import { addDays, getWeekRange } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';

import { ListFallback } from '../../components/ListFallback';
import { StaleBanner } from '../../components/QueryView';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { EmptyState, RowGroup, Screen, ScrollContent, TitleBar } from '../../ui';
import { CarriedHoursSection } from './CarriedHoursSection';
import { CorrectionLink } from './CorrectionLink';
import { OwnLineRow } from './OwnLineRow';
import { useOwnLines } from './useOwnLines';
import { WeekSummaryCard } from './WeekSummaryCard';

export function MyHoursScreen() {
  const navigation = useNavigation();
  const { agency } = useCurrentAgency();
  const [weekOffset, setWeekOffset] = useState(0);
  const week = getWeekRange(addDays(useToday(), 7 * weekOffset));
  const result = useOwnLines(week);
  const lines = result.data;
  const showPreviousWeek = () => setWeekOffset(weekOffset - 1);

  return (
    <Screen header={<TitleBar title="My hours" caption={agency.name} />}>
      <ScrollContent onRefresh={result.refetch}>
        {lines && result.error && <StaleBanner result={result} />}
        <WeekSummaryCard
          week={week}
          lines={lines}
          onPrevious={showPreviousWeek}
          onNext={() => setWeekOffset(weekOffset + 1)}
        />
        <CarriedHoursSection week={week} />
        {lines === undefined && <ListFallback result={result} />}
        {lines?.length === 0 && (
          <EmptyState
            icon={ChartColumn}
            title="No hours this week"
            message="Your hours appear here when you clock in."
            action={{
              label: 'See the week before',
              variant: 'secondary',
              onPress: showPreviousWeek,
            }}
          />
        )}
        {lines !== undefined && lines.length > 0 && (
          <>
            <RowGroup>
              {lines.map((line) => (
                <OwnLineRow
                  key={line.id}
                  line={line}
                  onPress={() => navigation.navigate('ShiftDetail', { shiftId: line.shiftId })}
                />
              ))}
            </RowGroup>
            <CorrectionLink lines={lines} />
            <TimezoneNote />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
