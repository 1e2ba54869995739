import type { Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Button, Card, Column, IconTile, Row, Text, Touchable, useTheme } from '../../ui';

interface StepContent {
  title: string;
  hint: string;
  icon: LucideIcon;
}

interface SetupStepCardProps extends StepContent {
  /** Describes the record that completes the step; null while it is incomplete. */
  recordDescription: string | null;
  isNext: boolean;
  onPress: () => void;
}

function StepHeading({
  title,
  hint,
  icon,
  tone,
  trailing,
}: StepContent & { tone: Tone; trailing?: ReactNode }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

export function SetupStepCard({
  recordDescription,
  isNext,
  onPress,
  ...content
}: SetupStepCardProps) {
  const { colors } = useTheme();
  if (recordDescription !== null) {
    return (
      <Card accessible role="group" aria-label={`${content.title}, done`}>
        <StepHeading title={content.title} hint={recordDescription} icon={Check} tone="success" />
      </Card>
    );
  }
  if (isNext) {
    return (
      <Card gap="md" isHighlighted>
        <StepHeading {...content} tone="accent" />
        <Button label={content.title} onPress={onPress} />
      </Card>
    );
  }
  return (
    <Touchable aria-label={content.title} accessibilityHint={content.hint} onPress={onPress}>
      <Card>
        <StepHeading
          {...content}
          tone="neutral"
          trailing={<ChevronRight size={18} color={colors.mutedText} />}
        />
      </Card>
    </Touchable>
  );
}
