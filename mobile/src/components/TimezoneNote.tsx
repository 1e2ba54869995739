import { formatTimezoneCity } from '@dutymark/domain';
import Globe from 'lucide-react-native/icons/globe';

import { useCurrentAgency } from '../data/currentAgency';
import { useServices } from '../services/ServicesContext';
import { Row, Text, useTheme } from '../ui';

/** Names the agency's time zone when it differs from the phone's. */
export function TimezoneNote() {
  const { colors } = useTheme();
  const { device } = useServices();
  const { timezone } = useCurrentAgency().agency;
  if (device.getTimezone() === timezone) {
    return null;
  }
  return (
    <Row gap="xs" justify="center">
      <Globe size={14} color={colors.mutedText} />
      <Text variant="caption" tone="muted">
        Times are in {formatTimezoneCity(timezone)} time
      </Text>
    </Row>
  );
}
