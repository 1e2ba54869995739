import { radii, type Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { useTheme } from './useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon: Icon, tone = 'accent', isLarge }: IconTileProps) {
  const { text, tint } = useTheme().colors.tones[tone];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[isLarge ? styles.large : styles.regular, { backgroundColor: tint }]}
    >
      <Icon size={isLarge ? 32 : 20} color={text} strokeWidth={isLarge ? 1.75 : 2} />
    </Column>
  );
}

const styles = StyleSheet.create({
  regular: { width: 40, height: 40, borderRadius: radii.pill },
  large: { width: 72, height: 72, borderRadius: radii.dialog },
});
