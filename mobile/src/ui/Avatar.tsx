import { radii } from '@dutymark/theme';

import { Column } from './layout';
import { Text } from './Text';
import { useTheme } from './useTheme';

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.split(' ');
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }) {
  const { colors } = useTheme();
  const size = isLarge ? 72 : 40;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        backgroundColor: colors.tones.accent.tint,
      }}
    >
      <Text variant={isLarge ? 'title' : 'action'} tone="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}
