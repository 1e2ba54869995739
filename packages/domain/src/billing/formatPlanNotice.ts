import { formatLocalDate, formatTime, getLocalDate, type TimeFormat } from '../time';
import type { Agency } from './agency';
import { getReadOnlyAt } from './agencyAccess';
import type { PlanState } from './planState';

interface PlanNoticeOptions {
  agency: Agency;
  /** Whether the reader is the billing owner. */
  isOwner: boolean;
  timeFormat: TimeFormat;
}

function formatDeadline(agency: Agency, timeFormat: TimeFormat): string {
  const readOnlyAt = getReadOnlyAt(agency) ?? 0;
  const date = formatLocalDate(getLocalDate(readOnlyAt, timeFormat.timezone));
  return `${date} at ${formatTime(readOnlyAt, timeFormat)}`;
}

function formatNextStep({ requestedTier, status }: Agency, isOwner: boolean): string {
  const isInvoiced = requestedTier !== null || status === 'past_due';
  const step = isInvoiced ? 'pay the invoice' : 'choose a plan';
  return `For full access, ${isOwner ? step : `ask the billing owner to ${step}`}.`;
}

/** Returns the text of an admin's banner and billing alert, or null if `state` needs no action. */
export function formatPlanNotice(
  state: PlanState,
  { agency, isOwner, timeFormat }: PlanNoticeOptions,
): { title: string; body: string } | null {
  if (state === 'trial' || state === 'active') {
    return null;
  }
  const nextStep = formatNextStep(agency, isOwner);
  const warning = `Staff can’t clock in after ${formatDeadline(agency, timeFormat)}. ${nextStep}`;
  const explanation = `Your agency is read-only: you can view and export, but staff can’t clock in. ${nextStep}`;
  return {
    trial_ending: { title: 'Your free trial ends soon', body: warning },
    grace_period: { title: 'Payment is due', body: warning },
    trial_ended: { title: 'Your free trial has ended', body: explanation },
    grace_period_ended: { title: 'Payment is overdue', body: explanation },
    cancelled: { title: 'Your subscription has ended', body: explanation },
  }[state];
}
