import {
  formatAdjustment,
  formatLocalDate,
  getPayableMin,
  sortLines,
  type DateRange,
} from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';

import { DateBlock } from '../../components/DateBlock';
import { useCarriedLines } from '../../data/useCarriedLines';
import { ListRow, RowGroup, Text } from '../../ui';

/** The worker's lines of earlier weeks that are carried into `week`. The week's total omits them. */
export function CarriedHoursSection({ week }: { week: DateRange }) {
  const navigation = useNavigation();
  const { data: carriedLines = [] } = useCarriedLines(week);
  const lines = carriedLines.filter(
    (line) => line.workDate < week.fromDate && getPayableMin(line) !== 0,
  );
  if (lines.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {sortLines(lines).map((line) => (
        <ListRow
          key={line.id}
          title={line.siteName}
          leading={<DateBlock date={line.workDate} />}
          trailing={<Text variant="bodyStrong">{formatAdjustment(getPayableMin(line))}</Text>}
          onPress={() => navigation.navigate('ShiftDetail', { shiftId: line.shiftId })}
        >
          <Text variant="caption" tone="info">
            Carried over to the payroll that covers{' '}
            {formatLocalDate(line.carriedToDate ?? line.workDate)}
          </Text>
        </ListRow>
      ))}
    </RowGroup>
  );
}
