import { QueryView } from '../../components/QueryView';
import { combineResults } from '../../data/combineResults';
import { useCurrentAgency } from '../../data/currentAgency';
import { useShiftHours } from '../../data/shiftHours';
import { useShiftRecords } from '../../data/shiftRecords';
import { useShift } from '../../data/shifts';
import type { ScreenProps } from '../../routes';
import { CardSkeleton, Screen } from '../../ui';
import { TIME_REQUEST_HEADER, TimeRequestForm } from './TimeRequestForm';

export function TimeRequestScreen({ route }: ScreenProps<'TimeRequest'>) {
  const { shiftId } = route.params;
  const { collections } = useCurrentAgency();
  const result = combineResults({
    shift: useShift(shiftId),
    hours: useShiftHours(shiftId),
    reports: useShiftRecords(collections.attendanceReports, shiftId),
  });
  const { data } = result;

  return data?.shift ? (
    <TimeRequestForm shift={data.shift} hours={data.hours} reports={data.reports} />
  ) : (
    <Screen header={TIME_REQUEST_HEADER}>
      <QueryView result={result} skeleton={<CardSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
