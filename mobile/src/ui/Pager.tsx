import { sizes, spacing } from '@dutymark/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface PagerProps {
  title: string;
  /** Completes the labels "Previous …", "Next …" and "Change …". */
  unitName: string;
  onPrevious: () => void;
  onNext: () => void;
  onTitlePress?: () => void;
}

export function Pager({ title, unitName, onPrevious, onNext, onTitlePress }: PagerProps) {
  const { colors } = useTheme();
  const titleText = (
    <Text variant="subheading" align="center">
      {title}
    </Text>
  );
  return (
    <Row style={styles.pager}>
      <IconButton
        label={`Previous ${unitName}`}
        icon={ChevronLeft}
        variant="plain"
        onPress={onPrevious}
      />
      {onTitlePress ? (
        <Touchable
          aria-label={`Change ${unitName}, ${title}`}
          onPress={onTitlePress}
          style={styles.title}
        >
          {titleText}
          <ChevronDown size={16} color={colors.mutedText} />
        </Touchable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      <IconButton label={`Next ${unitName}`} icon={ChevronRight} variant="plain" onPress={onNext} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -spacing.md, marginTop: -spacing.sm, marginBottom: -spacing.xs },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
