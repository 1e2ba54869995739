import { formatDuration, MAX_ADJUSTMENT_MIN } from '@dutymark/domain';
import { z } from 'zod';

export interface DurationText {
  hours: string;
  minutes: string;
}

const WHOLE_NUMBER_PATTERN = /^\s*\d*\s*$/;
const WHOLE_NUMBER_MESSAGE = 'Use digits only, with no sign or decimal point.';

/** Parses typed minutes; empty text is 0. */
export const minutesTextSchema = z
  .string()
  .regex(WHOLE_NUMBER_PATTERN, WHOLE_NUMBER_MESSAGE)
  .transform(Number);

/** Parses typed hours and minutes into total minutes; empty text is 0. */
export const durationSchema = z
  .object({ hours: z.string(), minutes: z.string() })
  .refine(
    ({ hours, minutes }) => WHOLE_NUMBER_PATTERN.test(hours) && WHOLE_NUMBER_PATTERN.test(minutes),
    WHOLE_NUMBER_MESSAGE,
  )
  .transform(({ hours, minutes }) => Number(hours) * 60 + Number(minutes))
  .refine(
    (durationMin) => durationMin <= MAX_ADJUSTMENT_MIN,
    `Enter ${formatDuration(MAX_ADJUSTMENT_MIN)} or less.`,
  );
