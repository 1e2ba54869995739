import {
  formatAdjustment,
  formatDuration,
  formatLocalDate,
  getLocalDate,
  type Adjustment,
  type TimeRequest,
  type TimesheetLine,
} from '@dutymark/domain';

import type { MessageDraft } from '../messages/writeMessage';
import type { AgencyContext } from '../platform/handler';

function formatShiftLabel({ siteName, workDate }: Pick<TimeRequest, 'siteName' | 'workDate'>) {
  return `${formatLocalDate(workDate)} at ${siteName}`;
}

/** `payableMin` is the shift's total after the adjustment. */
export function buildAdjustmentMessage(
  { agency, member }: AgencyContext,
  { shiftId, siteName, staffUserId, startAt }: TimesheetLine,
  { adjustmentMin, reason }: Pick<Adjustment, 'adjustmentMin' | 'reason'>,
  payableMin: number,
): MessageDraft {
  // The `workDate` of a correction line is not the date of its shift.
  const workDate = getLocalDate(startAt, agency.timezone);
  return {
    toUserId: staffUserId,
    topic: 'adjustment',
    title: `Your hours changed by ${formatAdjustment(adjustmentMin)}`,
    body: `${formatShiftLabel({ siteName, workDate })} now pays ${formatDuration(payableMin)}. ${member.name}: “${reason}”`,
    shiftId,
  };
}

export function buildTimeRequestAlert(request: TimeRequest): Omit<MessageDraft, 'toUserId'> {
  return {
    topic: 'time_request_alert',
    title: `${request.staffName} asks for ${formatDuration(request.claimedMin)}`,
    body: `${formatShiftLabel(request)}: “${request.reason}”`,
    shiftId: request.shiftId,
  };
}

function getDecisionTitle({ status, claimedMin }: TimeRequest, payableMin: number): string {
  if (status === 'declined') {
    return 'Your request was declined';
  }
  return payableMin === claimedMin
    ? 'Your request was approved'
    : 'Your request was approved with a change';
}

/** `payableMin` is the shift's total after the decision. */
export function buildDecisionMessage(
  { member }: AgencyContext,
  request: TimeRequest,
  payableMin: number,
): MessageDraft {
  const outcome = `You asked for ${formatDuration(request.claimedMin)}. ${formatShiftLabel(request)} pays ${formatDuration(payableMin)}.`;
  return {
    toUserId: request.staffUserId,
    topic: 'time_request_decision',
    title: getDecisionTitle(request, payableMin),
    body: request.reply === null ? outcome : `${outcome} ${member.name}: “${request.reply}”`,
    shiftId: request.shiftId,
  };
}
