import {
  formatDuration,
  formatPeriod,
  sumLines,
  type DateRange,
  type TimesheetLine,
} from '@dutymark/domain';

import { useToday } from '../../data/currentAgency';
import { Badge, Card, Pager, Row, Text } from '../../ui';
import { WeekChart } from './WeekChart';

interface WeekSummaryCardProps {
  week: DateRange;
  /** Undefined until the week has loaded. */
  lines: TimesheetLine[] | undefined;
  onPrevious: () => void;
  onNext: () => void;
}

export function WeekSummaryCard({ week, lines, ...pagerProps }: WeekSummaryCardProps) {
  const today = useToday();
  const loadedLines = lines ?? [];
  const approvedCount = loadedLines.filter(({ status }) => status === 'approved').length;
  return (
    <Card gap="sm">
      <Pager title={formatPeriod(week, today)} unitName="week" {...pagerProps} />
      <Row gap="sm" justify="space-between" canWrap>
        <Text variant="display">{lines ? formatDuration(sumLines(lines).payableMin) : '–'}</Text>
        {loadedLines.length > 0 && (
          <Badge
            label={`${approvedCount} of ${loadedLines.length} approved`}
            tone={approvedCount === 0 ? 'neutral' : 'success'}
          />
        )}
      </Row>
      <WeekChart week={week} lines={loadedLines} />
    </Card>
  );
}
