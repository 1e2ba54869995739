import {
  formatDuration,
  formatTimeRange,
  getAvailabilityRanges,
  listStaffAvailability,
  type CandidateShift,
  type Membership,
  type StaffAvailability,
  type TimeFormat,
} from '@dutymark/domain';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useMemo } from 'react';

import { useCurrentAgency } from '../data/currentAgency';
import { usePeriodRecords } from '../data/usePeriodRecords';
import { Avatar, Badge, IconTile, type Option } from '../ui';
import { OFFERED_VALUE, UNASSIGNED_VALUE } from './assignmentValue';

interface AssignmentOption extends Option<string> {
  /** `unknown` means that the shifts could not be loaded. */
  availability: 'loading' | 'unknown' | 'free' | 'busy';
}

const UNASSIGNED_OPTIONS: AssignmentOption[] = [
  {
    value: OFFERED_VALUE,
    label: 'Offer to all staff',
    description: 'The first to claim it gets it',
    leading: <IconTile icon={Megaphone} tone="info" />,
    availability: 'free',
  },
  {
    value: UNASSIGNED_VALUE,
    label: 'Leave unassigned',
    description: 'Only admins can see it',
    leading: <IconTile icon={UserMinus} tone="neutral" />,
    availability: 'free',
  },
];

function describeAvailability(
  { member, weekMin, overlappingShift }: StaffAvailability,
  timeFormat: TimeFormat,
): Pick<AssignmentOption, 'availability' | 'description' | 'trailing'> {
  const inviteText = member.status === 'invited' ? ' · invite pending' : '';
  const description = `${formatDuration(weekMin)} that week${inviteText}`;
  if (overlappingShift === undefined) {
    return { availability: 'free', description, trailing: <Badge label="Free" tone="success" /> };
  }
  const times = formatTimeRange(overlappingShift, timeFormat);
  return {
    availability: 'busy',
    description: `${description}\nBooked ${times}, ${overlappingShift.siteName}`,
    trailing: <Badge label="Busy" tone="neutral" />,
  };
}

/** The week is a list of its own, so that the Shifts screen's copy of it is reused. */
function useSurroundingShifts(candidate: CandidateShift, isEnabled: boolean) {
  const { agency, collections } = useCurrentAgency();
  const { week, adjacentRange } = getAvailabilityRanges(candidate, agency.timezone);
  const hasAdjacentRange = adjacentRange !== null;
  const { data: weekShifts, error: weekError } = usePeriodRecords(
    collections.shifts,
    week,
    isEnabled,
  );
  const { data: adjacentShifts, error: adjacentError } = usePeriodRecords(
    collections.shifts,
    adjacentRange ?? week,
    isEnabled && hasAdjacentRange,
  );
  const shifts = useMemo(
    () => (hasAdjacentRange ? adjacentShifts && weekShifts?.concat(adjacentShifts) : weekShifts),
    [adjacentShifts, hasAdjacentRange, weekShifts],
  );
  return { shifts, error: weekError ?? adjacentError };
}

/** The staff picker's options for `candidate`. It listens to the week's shifts while `isEnabled`. */
export function useAssignmentOptions(
  { id, startAt, endAt }: CandidateShift,
  members: Membership[] | undefined,
  isEnabled = true,
): AssignmentOption[] {
  const { timeFormat } = useCurrentAgency();
  const { timezone } = timeFormat;
  const { shifts, error } = useSurroundingShifts({ startAt, endAt }, isEnabled);

  return useMemo(() => {
    const candidate = { id, startAt, endAt };
    const staff = listStaffAvailability(candidate, members ?? [], shifts ?? [], timezone);
    const staffOptions = staff.map<AssignmentOption>((entry) => ({
      value: entry.member.userId,
      label: entry.member.name,
      leading: <Avatar name={entry.member.name} />,
      availability: error ? 'unknown' : 'loading',
      description: error ? 'Couldn’t check their shifts' : 'Checking their shifts…',
      ...(shifts && describeAvailability(entry, timeFormat)),
    }));
    return [...UNASSIGNED_OPTIONS, ...staffOptions];
  }, [endAt, error, id, members, shifts, startAt, timeFormat, timezone]);
}
