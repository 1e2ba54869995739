import {
  calculateClaimedMin,
  formatDuration,
  MAX_ADJUSTMENT_MIN,
  reasonSchema,
  type ClaimedTimes,
  type Shift,
} from '@dutymark/domain';
import { z } from 'zod';

import { minutesTextSchema } from '../../components/durationSchema';
import { resolveWorkedInterval, type WorkedTimes } from './timeRequestValues';

interface RequestContext {
  shift: Shift;
  timezone: string;
  /** The shift's current total. */
  payableMin: number;
  now: number;
}

function findTimesError(times: ClaimedTimes, { payableMin, now }: RequestContext) {
  const claimedMin = calculateClaimedMin(times);
  if (times.endAt <= times.startAt) {
    return { field: 'times', message: 'Choose a finish after the start.' };
  }
  if (times.endAt > now) {
    return { field: 'times', message: 'That finish time hasn’t happened yet.' };
  }
  if (claimedMin < 0) {
    return { field: 'breakMin', message: 'The break is longer than the time you worked.' };
  }
  if (claimedMin > MAX_ADJUSTMENT_MIN) {
    return { field: 'times', message: `Ask for ${formatDuration(MAX_ADJUSTMENT_MIN)} or less.` };
  }
  if (claimedMin === payableMin) {
    return {
      field: 'times',
      message: `This shift already pays ${formatDuration(payableMin)}. Change a time or the break.`,
    };
  }
  return null;
}

/** Parses the form's values into the fields of a `createTimeRequest` call. */
export function createTimeRequestSchema(context: RequestContext) {
  return z
    .object({
      times: z.custom<WorkedTimes>(),
      breakMin: minutesTextSchema,
      reason: reasonSchema,
    })
    .transform(({ times, breakMin, reason }, { addIssue }) => {
      const interval = resolveWorkedInterval(times, context.shift, context.timezone);
      const claimedTimes = { ...interval, breakMin };
      const error = findTimesError(claimedTimes, context);
      if (error) {
        addIssue({ code: 'custom', path: [error.field], message: error.message });
      }
      return { claimedMin: calculateClaimedMin(claimedTimes), claimedTimes, reason };
    });
}
