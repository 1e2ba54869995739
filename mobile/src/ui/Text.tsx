import { textStyles, type TextVariant, type ThemeColors, type Tone } from '@dutymark/theme';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone | 'muted';
  /** A theme colour, for text on a filled surface. It overrides `tone`. */
  color?: string;
  align?: 'center' | 'right';
  /** Gives all digits one width, for timers and columns of figures. */
  isTabular?: boolean;
}

const MAX_FONT_SCALE = 2;

// Large variants scale less, as the system's own titles and tab labels do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1.1,
  display: 1.3,
  title: 1.4,
  tab: 1.2,
  tabSelected: 1.2,
};

function getToneColor(colors: ThemeColors, tone: TextProps['tone']): string {
  if (tone === undefined) {
    return colors.text;
  }
  return tone === 'muted' ? colors.mutedText : colors.tones[tone].text;
}

export function Text({
  variant = 'body',
  tone,
  color,
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        styles.text,
        isTabular && styles.tabular,
        { color: color ?? getToneColor(colors, tone), textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
