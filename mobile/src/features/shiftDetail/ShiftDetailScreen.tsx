import { getShiftStatus, isAssigned, isShiftLocked, type Shift } from '@dutymark/domain';
import { radii } from '@dutymark/theme';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { QueryView } from '../../components/QueryView';
import { ShiftActionsSheet } from '../../components/ShiftActionsSheet';
import { ShiftHoursActions } from '../../components/ShiftHoursActions';
import { WorkerShiftActions } from '../../components/WorkerShiftActions';
import { useCurrentAgency } from '../../data/currentAgency';
import { getErrorDetails } from '../../data/errors';
import { useNow } from '../../data/serverTime';
import type { ScreenProps } from '../../routes';
import {
  EmptyState,
  IconButton,
  NavigationBar,
  RowsSkeleton,
  Screen,
  ScrollContent,
  Skeleton,
} from '../../ui';
import { AssignmentActions } from './AssignmentActions';
import { ShiftDetailContent } from './ShiftDetailContent';
import { MAP_HEIGHT } from './ShiftMapCard';
import { useShiftWithFallback } from './useShiftWithFallback';

const SKELETON = (
  <>
    <RowsSkeleton rowCount={1} />
    <Skeleton height={MAP_HEIGHT} radius={radii.card} />
    <RowsSkeleton rowCount={3} />
  </>
);

function ShiftMenuButton({ shift }: { shift: Shift }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Shift actions" icon={Ellipsis} onPress={() => setIsOpen(true)} />
      <ShiftActionsSheet shift={shift} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function renderFooter(shift: Shift, isAdmin: boolean, now: number) {
  const status = getShiftStatus(shift, now);
  if (status === 'completed' || status === 'missed') {
    return <ShiftHoursActions shift={shift} />;
  }
  if (!isAdmin) {
    return status !== 'cancelled' && <WorkerShiftActions shift={shift} />;
  }
  const isUnstaffed = !isAssigned(shift) || shift.hasAbsenceReport || status === 'late';
  return isUnstaffed && !isShiftLocked(shift, now) && <AssignmentActions shift={shift} />;
}

export function ShiftDetailScreen({ navigation, route }: ScreenProps<'ShiftDetail'>) {
  const isAdmin = useCurrentAgency().member.role === 'admin';
  const now = useNow();
  const shiftResult = useShiftWithFallback(route.params.shiftId);
  const shift = shiftResult.data;

  if (shift === null || getErrorDetails(shiftResult.error).reason === 'permission_denied') {
    return (
      <Screen header={<NavigationBar title="Shift" />}>
        <ScrollContent>
          <EmptyState
            icon={CalendarX}
            tone="neutral"
            title="Shift no longer available"
            message="It may have been given to someone else."
            action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <NavigationBar
          title={shift?.siteName ?? 'Shift'}
          actions={shift && isAdmin && <ShiftMenuButton shift={shift} />}
        />
      }
      footer={shift && renderFooter(shift, isAdmin, now)}
    >
      <QueryView result={{ ...shiftResult, data: shift }} skeleton={SKELETON}>
        {(loadedShift) => (
          <ScrollContent onRefresh={shiftResult.refetch}>
            <ShiftDetailContent shift={loadedShift} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
