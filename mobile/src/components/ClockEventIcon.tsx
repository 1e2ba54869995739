import type { ClockEvent } from '@dutymark/domain';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';

import { IconTile } from '../ui';
import { getEventStyle } from './clockEventText';

export function ClockEventIcon({ event }: { event: ClockEvent }) {
  return <IconTile icon={event.type === 'in' ? LogIn : LogOut} tone={getEventStyle(event).tone} />;
}
