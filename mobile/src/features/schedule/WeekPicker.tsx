import { addDays, type LocalDate, type Shift } from '@dutymark/domain';
import { useWindowDimensions } from 'react-native';

import { formatWeekName } from '../../components/formatWeekName';
import { useToday } from '../../data/currentAgency';
import { Card, Column, Pager } from '../../ui';
import { WeekStrip } from './WeekStrip';

/** In a narrower window, seven 44 pt targets do not fit inside a card. */
const MIN_CARD_WINDOW_WIDTH = 360;

interface WeekPickerProps {
  selectedDate: LocalDate;
  weekShifts: Shift[];
  onSelect: (date: LocalDate) => void;
}

export function WeekPicker({ selectedDate, weekShifts, onSelect }: WeekPickerProps) {
  const today = useToday();
  const Container = useWindowDimensions().width < MIN_CARD_WINDOW_WIDTH ? Column : Card;
  return (
    <Container gap="xs">
      <Pager
        title={formatWeekName(selectedDate, today)}
        unitName="week"
        onPrevious={() => onSelect(addDays(selectedDate, -7))}
        onNext={() => onSelect(addDays(selectedDate, 7))}
      />
      <WeekStrip selectedDate={selectedDate} weekShifts={weekShifts} onSelect={onSelect} />
    </Container>
  );
}
