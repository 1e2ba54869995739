import type { TimeRequest } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import { doc } from 'firebase/firestore';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import { AttendanceReportList } from '../../components/AttendanceReportList';
import { QueryView } from '../../components/QueryView';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { ShiftHoursSection } from '../../components/ShiftHoursSection';
import { TimezoneNote } from '../../components/TimezoneNote';
import { combineResults } from '../../data/combineResults';
import { useCurrentAgency } from '../../data/currentAgency';
import { useShiftHours } from '../../data/shiftHours';
import { useShift } from '../../data/shifts';
import { useLiveQuery } from '../../data/useLiveQuery';
import type { ScreenProps } from '../../routes';
import { Button, CardSkeleton, EmptyState, NavigationBar, Screen, ScrollContent } from '../../ui';
import { ClockEvidenceCard } from './ClockEvidenceCard';
import { TimeRequestActions } from './TimeRequestActions';
import { TimeRequestCard } from './TimeRequestCard';

const HEADER = <NavigationBar title="Time request" />;

const SKELETON = (
  <>
    <CardSkeleton />
    <CardSkeleton />
  </>
);

function TimeRequestReview({ request }: { request: TimeRequest }) {
  const navigation = useNavigation();
  const { shiftId } = request;
  const result = combineResults({ shift: useShift(shiftId), hours: useShiftHours(shiftId) });

  return (
    <Screen
      header={HEADER}
      footer={
        result.data && (
          <TimeRequestActions request={request} payableMin={result.data.hours.payableMin} />
        )
      }
    >
      <QueryView result={result} skeleton={SKELETON}>
        {({ shift, hours }) => (
          <ScrollContent>
            <ReadOnlyBanner />
            <TimeRequestCard request={request} payableMin={hours.payableMin} />
            {shift && (
              <>
                <ClockEvidenceCard shift={shift} />
                <AttendanceReportList shift={shift} />
                <ShiftHoursSection shift={shift} omittedRequestId={request.id} />
              </>
            )}
            <Button
              label="See the map, notes and audit trail"
              variant="link"
              onPress={() => navigation.navigate('ShiftDetail', { shiftId }, { pop: true })}
            />
            <TimezoneNote />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

export function ReviewTimeRequestScreen({ route }: ScreenProps<'ReviewTimeRequest'>) {
  const { timeRequestId } = route.params;
  const { agency, collections } = useCurrentAgency();
  const result = useLiveQuery({
    key: ['timeRequest', agency.id, timeRequestId],
    source: doc(collections.timeRequests, timeRequestId),
  });
  if (result.data) {
    return <TimeRequestReview request={result.data} />;
  }
  return (
    <Screen header={HEADER}>
      <QueryView result={result} skeleton={SKELETON}>
        {() => (
          <EmptyState
            icon={MessageSquareText}
            tone="neutral"
            title="Request not found"
            message="Go back to see the requests that are waiting."
          />
        )}
      </QueryView>
    </Screen>
  );
}
