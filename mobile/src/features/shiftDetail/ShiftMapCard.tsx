import {
  formatDuration,
  formatTime,
  getDurationMin,
  getShiftStatus,
  type ClockEvent,
  type Shift,
  type Site,
} from '@dutymark/domain';
import { radii, spacing } from '@dutymark/theme';
import { StyleSheet, View } from 'react-native';

import { getEventCoordinates, getEventStyle } from '../../components/clockEventText';
import { GeofenceMap } from '../../components/GeofenceMap';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNowSelector } from '../../data/serverTime';
import type { SiteMapMarker } from '../../services/nativeViews';
import { Card, Metric, Row, Text, useTheme } from '../../ui';

export const MAP_HEIGHT = 170;

interface ShiftMapCardProps {
  shift: Shift;
  site: Site;
  events: ClockEvent[];
}

function EventMarker({ event }: { event: ClockEvent }) {
  const { surface, tones } = useTheme().colors;
  const backgroundColor = tones[getEventStyle(event).tone].text;
  return (
    <View style={[styles.marker, { backgroundColor, borderColor: surface }]}>
      <Text variant="badge" color={surface} numberOfLines={1}>
        {event.type === 'in' ? 'In' : 'Out'}
      </Text>
    </View>
  );
}

function listMarkers(events: ClockEvent[]): SiteMapMarker[] {
  return events.flatMap((event) => {
    const coordinates = getEventCoordinates(event);
    return coordinates
      ? [{ ...coordinates, id: event.id, view: <EventMarker event={event} /> }]
      : [];
  });
}

function WorkedTimeMetric({ startAt, endAt }: { startAt: number; endAt: number | null }) {
  const workedMin = useNowSelector((now) =>
    Math.max(0, getDurationMin({ startAt, endAt: endAt ?? now })),
  );
  return endAt === null ? (
    <Metric label="So far" value={formatDuration(workedMin)} tone="success" />
  ) : (
    <Metric label="Verified" value={formatDuration(workedMin)} />
  );
}

function TimeMetrics({ shift }: { shift: Shift }) {
  const { timeFormat } = useCurrentAgency();
  const isMissed = useNowSelector((now) => getShiftStatus(shift, now) === 'missed');
  const { clockInAt, clockOutAt } = shift;
  if (isMissed) {
    return (
      <>
        <Metric label="Clock-in" value="None" />
        <Metric label="Clock-out" value="None" />
        <Metric label="Verified" value={formatDuration(0)} />
      </>
    );
  }
  if (clockInAt === null) {
    return (
      <>
        <Metric label="Start" value={formatTime(shift.startAt, timeFormat)} />
        <Metric label="End" value={formatTime(shift.endAt, timeFormat)} />
        <Metric label="Length" value={formatDuration(getDurationMin(shift))} />
      </>
    );
  }
  return (
    <>
      <Metric label="Clock-in" value={formatTime(clockInAt, timeFormat)} />
      <Metric
        label="Clock-out"
        value={clockOutAt === null ? 'Not yet' : formatTime(clockOutAt, timeFormat)}
      />
      <WorkedTimeMetric startAt={clockInAt} endAt={clockOutAt} />
    </>
  );
}

export function ShiftMapCard({ shift, site, events }: ShiftMapCardProps) {
  // The site can have moved since the shift; an event stores the geofence it was checked against.
  const geofence = events.find(({ type }) => type === 'in')?.geofence ?? site;

  return (
    <Card isFlush>
      <GeofenceMap geofence={geofence} markers={listMarkers(events)} height={MAP_HEIGHT} />
      <Row gap="md" justify="space-between" canWrap style={styles.metrics}>
        <TimeMetrics shift={shift} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  metrics: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
