import {
  formatCount,
  formatDuration,
  formatTimeRange,
  type CopyConflictReason,
  type CopySkipReason,
  type TimeFormat,
  type WeekCopySummary,
} from '@dutymark/domain';
import type { ComponentProps } from 'react';

import { DateBlock } from '../../components/DateBlock';
import { Badge, Text, type ListRow, type ListSection } from '../../ui';

type PreviewRow = ComponentProps<typeof ListRow> & { id: string };

const CONFLICT_TEXT: Record<CopyConflictReason, string> = {
  overlap: 'has another shift then',
  not_schedulable: 'is no longer on your staff',
};

const SKIP_TEXT: Record<CopySkipReason, string> = {
  duplicate: 'Already in that week',
  site_archived: 'The site is archived',
  already_started: 'The start time has passed',
  invalid_times: 'The times don’t fit when the clocks change',
};

export function buildWeekCopySections(
  summary: WeekCopySummary,
  timeFormat: TimeFormat,
): ListSection<PreviewRow>[] {
  return [
    {
      key: 'conflicts',
      title: 'Will need cover',
      detail: formatCount(summary.conflicts.length, 'shift'),
      items: summary.conflicts.map((conflict) => ({
        id: conflict.id,
        title: `${conflict.staffName} ${CONFLICT_TEXT[conflict.reason]}`,
        subtitle: `${conflict.siteName} · ${formatTimeRange(conflict, timeFormat)}\nCopied as unassigned`,
        leading: <DateBlock date={conflict.workDate} />,
      })),
    },
    {
      key: 'days',
      title: 'Will be added',
      detail: `${formatCount(summary.copiedCount, 'shift')} · ${formatDuration(summary.scheduledMin)}`,
      items: summary.days.map(({ date, copiedCount, unassignedCount, scheduledMin }) => ({
        id: date,
        title: formatCount(copiedCount, 'shift'),
        subtitle: formatDuration(scheduledMin),
        leading: <DateBlock date={date} />,
        trailing: unassignedCount > 0 && (
          <Badge label={`${unassignedCount} unassigned`} tone="warning" />
        ),
      })),
    },
    {
      key: 'skipped',
      title: 'Will be skipped',
      items: Object.entries(summary.skippedCounts).map(([reason, skippedCount]) => ({
        id: reason,
        title: SKIP_TEXT[reason as CopySkipReason],
        trailing: <Text tone="muted">{formatCount(skippedCount, 'shift')}</Text>,
      })),
    },
  ];
}
