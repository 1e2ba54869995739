import { spacing } from '@dutymark/theme';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

export interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: LayoutProps) {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  canWrap,
  style,
  ...props
}: LayoutProps & { canWrap?: boolean }) {
  return (
    <Column align={align} style={[styles.row, canWrap && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
