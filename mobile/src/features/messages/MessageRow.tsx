import { formatTime, type Message } from '@dutymark/domain';
import { radii, spacing } from '@dutymark/theme';
import { StyleSheet, View } from 'react-native';

import { useCurrentAgency } from '../../data/currentAgency';
import { Column, IconTile, Row, Text, Touchable, useTheme } from '../../ui';
import { TOPIC_ICONS } from './topicIcons';

const PREVIEW_LINE_COUNT = 3;

interface MessageRowProps {
  message: Message;
  /** Shortens the body. Set it only if `onPress` displays the complete text. */
  isPreview: boolean;
  onPress: () => void;
}

export function MessageRow({ message, isPreview, onPress }: MessageRowProps) {
  const { colors } = useTheme();
  const { timeFormat } = useCurrentAgency();
  const { title, body, topic, sentAt, readAt } = message;
  const isUnread = readAt === null;
  const sentTime = formatTime(sentAt, timeFormat);

  return (
    <Touchable
      aria-label={`${isUnread ? 'Unread: ' : ''}${title}, ${sentTime}. ${body}`}
      onPress={onPress}
      style={styles.row}
    >
      <View>
        <IconTile {...TOPIC_ICONS[topic]} />
        {isUnread && (
          <View
            style={[
              styles.unreadDot,
              { backgroundColor: colors.accent, borderColor: colors.surface },
            ]}
          />
        )}
      </View>
      <Column isFlexible>
        <Row gap="sm" align="baseline">
          <Column isFlexible>
            <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
          </Column>
          <Text
            variant={isUnread ? 'label' : 'caption'}
            tone={isUnread ? 'accent' : 'muted'}
            isTabular
          >
            {sentTime}
          </Text>
        </Row>
        <Text
          variant="caption"
          tone={isUnread ? undefined : 'muted'}
          numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}
        >
          {isPreview ? body.replace(/\s+/g, ' ') : body}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  unreadDot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
