import { isClockInWindowOpen, type Shift, type Site } from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { RefusedItemList } from '../../components/RefusedItemList';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNow } from '../../data/serverTime';
import { useIsReadOnly } from '../../data/useIsReadOnly';
import { useIsOnline } from '../../store/connectivity';
import { Column, NavigationBar, Screen, ScrollContent, Text } from '../../ui';
import { ClockInChecklist } from './ClockInChecklist';
import { ClockInFooter } from './ClockInFooter';
import { getClockInState } from './clockInState';
import { getClockInText } from './clockInText';
import { GeofenceRadar } from './GeofenceRadar';
import { LocationAccessButton } from './LocationAccessButton';
import { NotesLinkRow } from './NotesLinkRow';
import { ReportBanner } from './ReportBanner';
import { ShiftInstructions } from './ShiftInstructions';
import { useAttendanceReport } from './useAttendanceReport';
import { useClockInLocation } from './useClockInLocation';

interface ClockInViewProps {
  shift: Shift;
  site: Site;
  banners: ReactNode;
}

export function ClockInView({ shift, site, banners }: ClockInViewProps) {
  const { timeFormat } = useCurrentAgency();
  const now = useNow();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const { location, ...permission } = useClockInLocation(
    !isReadOnly && isClockInWindowOpen(shift, now),
  );
  const { reportStatus, submitReport } = useAttendanceReport(shift, 'in');

  const { access } = permission;
  const conditions = { shift, geofence: site, location, access, isOnline, isReadOnly };
  const state = getClockInState(conditions, now);
  const { title, message } = getClockInText(state, conditions, now, timeFormat);

  return (
    <Screen
      header={<NavigationBar title={site.name} isModal />}
      footer={
        <ClockInFooter
          shiftId={shift.id}
          state={state}
          location={location}
          onReport={reportStatus === 'none' ? submitReport : null}
        />
      }
    >
      <ScrollContent>
        {banners}
        <ReadOnlyBanner />
        {reportStatus !== 'none' && <ReportBanner type="in" status={reportStatus} />}
        <Column align="center" gap="xs" style={styles.status}>
          <GeofenceRadar
            geofence={site}
            location={location}
            state={state}
            isCompact={isReadOnly || reportStatus !== 'none'}
          />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text tone="muted" align="center">
            {message}
          </Text>
        </Column>
        <LocationAccessButton {...permission} />
        <ClockInChecklist {...conditions} />
        {reportStatus !== 'none' && <NotesLinkRow shiftId={shift.id} />}
        <ShiftInstructions shift={shift} />
        <RefusedItemList />
        <TimezoneNote />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { marginBottom: spacing.xs } });
