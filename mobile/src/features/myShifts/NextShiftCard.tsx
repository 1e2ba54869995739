import { formatShiftSummary, type Shift } from '@dutymark/domain';
import { brandColors, radii, sizes, spacing } from '@dutymark/theme';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useSiteDirections } from '../../components/useSiteDirections';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNowSelector } from '../../data/serverTime';
import { Badge, Button, Row, Text, Touchable } from '../../ui';
import { isRecentlyChanged } from './myShiftSections';
import { formatEndDay, formatShiftTimes, formatShiftTiming } from './myShiftsText';

const { gradientStart, gradientEnd, onGradient, onGradientMuted, onGradientTint } = brandColors;

function GradientBackground() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="nextShiftGradient" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradientStart} />
            <Stop offset="1" stopColor={gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill="url(#nextShiftGradient)" />
      </Svg>
    </View>
  );
}

function TimingBadge({ shift }: { shift: Shift }) {
  const { timezone } = useCurrentAgency().agency;
  const label = useNowSelector((now) => formatShiftTiming(shift, timezone, now));
  return (
    <View style={styles.timing}>
      <Text variant="badge" color={onGradient} isTabular={shift.status === 'clocked_in'}>
        {label}
      </Text>
    </View>
  );
}

export function NextShiftCard({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  const { timeFormat } = useCurrentAgency();
  const directions = useSiteDirections(shift.siteId);
  const isChanged = useNowSelector((now) => isRecentlyChanged(shift, now));
  const title = shift.status === 'clocked_in' ? 'On shift' : 'Next shift';

  return (
    <View style={styles.card}>
      <GradientBackground />
      <Row gap="xs" canWrap>
        <Text role="heading" variant="overline" color={onGradientMuted} style={styles.title}>
          {title}
        </Text>
        {isChanged && <Badge label="Changed" tone="info" />}
        <TimingBadge shift={shift} />
      </Row>
      <Touchable
        aria-label={`${title}: ${formatShiftSummary(shift, timeFormat)}`}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
        style={styles.summary}
      >
        <Row align="baseline" canWrap style={styles.times}>
          <Text variant={timeFormat.is24Hour ? 'display' : 'title'} color={onGradient}>
            {formatShiftTimes(shift, timeFormat)}
          </Text>
          <Text variant="label" color={onGradientMuted}>
            {formatEndDay(shift, timeFormat.timezone)}
          </Text>
        </Row>
        <Row gap="xs">
          <Text variant="subheading" color={onGradient}>
            {shift.siteName}
          </Text>
          <View>
            <ChevronRight size={18} color={onGradientMuted} />
          </View>
        </Row>
      </Touchable>
      <Row justify="space-between" canWrap style={styles.address}>
        <Text color={onGradientMuted} style={styles.addressText}>
          {directions?.address}
        </Text>
        {directions && (
          <Touchable
            aria-label="Directions"
            onPress={directions.openDirections}
            style={styles.directions}
          >
            <Navigation size={15} color={onGradient} />
            <Text variant="action" color={onGradient}>
              Directions
            </Text>
          </Touchable>
        )}
      </Row>
      <Button
        label="Go to clock"
        icon={MapPinCheck}
        variant="onGradient"
        onPress={() => navigation.navigate('Clock', { shiftId: shift.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 20,
    borderRadius: radii.dialog,
    overflow: 'hidden',
    backgroundColor: gradientStart,
  },
  title: { flexGrow: 1 },
  timing: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: onGradientTint,
  },
  summary: { gap: spacing.sm, marginTop: spacing.sm },
  times: { columnGap: spacing.sm },
  address: {
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
  addressText: { alignSelf: 'flex-start', marginTop: 11 },
  directions: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: sizes.touchTarget },
});
