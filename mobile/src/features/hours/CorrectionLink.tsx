import { formatTimeRange, getLocalDate } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { useState } from 'react';

import { DateBlock } from '../../components/DateBlock';
import { useCurrentAgency } from '../../data/currentAgency';
import { Button, OptionSheet } from '../../ui';
import type { OwnLine } from './useOwnLines';

/** Lets the worker choose one of the closed shifts of `lines`, then opens its request form. */
export function CorrectionLink({ lines }: { lines: OwnLine[] }) {
  const navigation = useNavigation();
  const { timeFormat } = useCurrentAgency();
  const [isOpen, setIsOpen] = useState(false);
  const closedLines = lines.filter((line) => !line.isOpen && !line.hasPendingRequest);
  if (closedLines.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        label="Something wrong? Ask for a correction"
        variant="link"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Which shift?"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={uniqBy(closedLines, (line) => line.shiftId).map((line) => ({
          value: line.shiftId,
          label: line.siteName,
          description: `Scheduled ${formatTimeRange(line, timeFormat)}`,
          leading: <DateBlock date={getLocalDate(line.startAt, timeFormat.timezone)} />,
        }))}
        onSelect={(shiftId) => navigation.navigate('TimeRequest', { shiftId })}
      />
    </>
  );
}
