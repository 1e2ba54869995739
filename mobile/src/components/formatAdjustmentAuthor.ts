import type { Adjustment } from '@dutymark/domain';

/** The reason of a `time_request` adjustment is the worker's text; its author only approved it. */
export function formatAdjustmentAuthor({ source, authorName }: Adjustment): string | null {
  return source === 'time_request' ? `Approved by ${authorName}` : authorName;
}
