import type { TimesheetLine } from '@dutymark/domain';
import type { Tone } from '@dutymark/theme';

export function getLineStatusStyle(line: TimesheetLine): { label: string; tone: Tone } {
  if (line.status === 'approved') {
    return { label: 'Approved', tone: 'success' };
  }
  return line.isOpen
    ? { label: 'In progress', tone: 'info' }
    : { label: 'In review', tone: 'neutral' };
}
