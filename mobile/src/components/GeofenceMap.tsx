import { radii } from '@dutymark/theme';
import Building2 from 'lucide-react-native/icons/building-2';
import { StyleSheet, View } from 'react-native';

import type { SiteMapProps } from '../services/nativeViews';
import { useServices } from '../services/ServicesContext';
import { Column, useTheme } from '../ui';

interface GeofenceMapProps extends Pick<SiteMapProps, 'geofence' | 'onPinChange'> {
  markers?: SiteMapProps['markers'];
  height: number;
}

/** Map tiles can fail without an event, so the caller always displays the coordinates too. */
export function GeofenceMap({ height, markers = [], ...mapProps }: GeofenceMapProps) {
  const { SiteMap } = useServices();
  const { colors, isDark } = useTheme();
  const pin = (
    <Column
      align="center"
      justify="center"
      style={[styles.pin, { backgroundColor: colors.accent }]}
    >
      <Building2 size={16} color={colors.onAccent} />
    </Column>
  );
  return (
    <View style={{ height, backgroundColor: colors.track }}>
      <SiteMap {...mapProps} pin={pin} markers={markers} isDark={isDark} />
    </View>
  );
}

const styles = StyleSheet.create({ pin: { width: 32, height: 32, borderRadius: radii.pill } });
