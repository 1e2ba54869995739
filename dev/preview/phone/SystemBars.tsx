import { formatTime } from '@dutymark/domain';
import { useNow } from '@dutymark/mobile/src/data/serverTime';
import { darkColors, fontFamilies, lightColors } from '@dutymark/theme';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { CSSProperties } from 'react';
import { useColorScheme } from 'react-native';

import { previewServices } from './previewServices';

export const SYSTEM_BAR_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

const barStyle: CSSProperties = {
  position: 'fixed',
  insetInline: 0,
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 6,
  paddingInline: 32,
  pointerEvents: 'none',
  fontFamily: fontFamilies.semiBold,
};

/** Draws a status bar and a home indicator over the safe-area insets. */
export function SystemBars() {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const time = formatTime(useNow(), {
    timezone: previewServices.device.getTimezone(),
    is24Hour: true,
  });
  return (
    <div aria-hidden>
      <div style={{ ...barStyle, top: 0, height: SYSTEM_BAR_INSETS.top, color: colors.text }}>
        {/* Generated content keeps the time out of the text queries of tests. */}
        <style>{`#status-time::before { content: "${time}"; }`}</style>
        <span id="status-time" style={{ flex: 1 }} />
        <Signal size={16} color={colors.text} />
        <Wifi size={16} color={colors.text} />
        <BatteryFull size={22} color={colors.text} />
      </div>
      <div style={{ ...barStyle, bottom: 0, height: 18 }}>
        <div style={{ width: 128, height: 5, borderRadius: 3, background: colors.text }} />
      </div>
    </div>
  );
}
