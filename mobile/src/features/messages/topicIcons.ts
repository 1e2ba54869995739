import type { MessageTopic } from '@dutymark/domain';
import type { Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileClock from 'lucide-react-native/icons/file-clock';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';

export const TOPIC_ICONS: Record<MessageTopic, { icon: LucideIcon; tone: Tone }> = {
  shift_reminder: { icon: AlarmClock, tone: 'info' },
  shift_late: { icon: ClockAlert, tone: 'warning' },
  clock_out_reminder: { icon: LogOut, tone: 'info' },
  auto_clock_out: { icon: TimerOff, tone: 'warning' },
  announcement: { icon: MessageSquareText, tone: 'accent' },
  shift_change: { icon: CalendarClock, tone: 'info' },
  shift_offer: { icon: CalendarPlus, tone: 'success' },
  adjustment: { icon: FileClock, tone: 'accent' },
  time_request_decision: { icon: FileClock, tone: 'accent' },
  report_rejection: { icon: MapPinOff, tone: 'danger' },
  late_alert: { icon: ClockAlert, tone: 'warning' },
  missed_alert: { icon: CalendarX, tone: 'danger' },
  billing_alert: { icon: CreditCard, tone: 'warning' },
  absence_alert: { icon: UserX, tone: 'danger' },
  attendance_alert: { icon: MapPin, tone: 'warning' },
  claim_alert: { icon: UserCheck, tone: 'success' },
  time_request_alert: { icon: FileClock, tone: 'info' },
};
