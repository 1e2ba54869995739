import { hasValidHash, type ClockEvent } from '@dutymark/domain';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentAgency } from '../data/currentAgency';
import { Banner, Card, Column, Row, SectionHeading, Sheet, Text } from '../ui';
import { formatEventRecord } from './clockEventRecord';
import { getEventStyle } from './clockEventText';

interface ClockEventSheetProps {
  event: ClockEvent;
  staffName: string | undefined;
  isOpen: boolean;
  onClose: () => void;
  /** Actions above the record. */
  children?: ReactNode;
}

function RecordSection({
  title,
  fields,
}: {
  title: string;
  fields: Record<string, string | null>;
}) {
  const entries = Object.entries(fields).filter(([, value]) => value !== null);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} />
      <Card gap="sm">
        {entries.map(([label, value]) => (
          <Row key={label} gap="lg" align="flex-start">
            <Text variant="caption" tone="muted" style={styles.label}>
              {label}
            </Text>
            <Column isFlexible>
              <Text variant="label" align="right" isTabular selectable>
                {value}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}

/** The full, read-only record of one clock event. */
export function ClockEventSheet({
  event,
  staffName,
  children,
  ...sheetProps
}: ClockEventSheetProps) {
  const { timeFormat } = useCurrentAgency();
  return (
    <Sheet title={getEventStyle(event).label} subtitle={staffName} {...sheetProps}>
      {hasValidHash(event) ? (
        <Banner tone="success" icon={ShieldCheck} message="This record matches its hash." />
      ) : (
        <Banner
          tone="danger"
          icon={ShieldAlert}
          message="This record doesn’t match its hash. It was changed after it was saved."
        />
      )}
      {children}
      {Object.entries(formatEventRecord(event, timeFormat)).map(([title, fields]) => (
        <RecordSection key={title} title={title} fields={fields} />
      ))}
      <Text variant="caption" tone="muted">
        Nobody can edit this record in Dutymark, and its hash makes it tamper-evident. Location and
        phone details are as the phone reported them.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ label: { minWidth: '28%', maxWidth: '60%' } });
