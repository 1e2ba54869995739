import { formatAdjustment, formatDuration, type LineTotals } from '@dutymark/domain';

/** Gives "8h 30m verified · −30 min". */
export function formatBreakdown({
  verifiedMin,
  adjustmentMin,
}: Pick<LineTotals, 'verifiedMin' | 'adjustmentMin'>): string {
  const verified = `${formatDuration(verifiedMin)} verified`;
  return adjustmentMin === 0 ? verified : `${verified} · ${formatAdjustment(adjustmentMin)}`;
}
