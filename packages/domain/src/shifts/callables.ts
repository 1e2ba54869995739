import { z } from 'zod';

import { emptyResult, type AgencyCallableDefinitions } from '../contract/callableDefinition';
import {
  createOptionalSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  localDateTimeSchema,
  reasonSchema,
  uuidSchema,
} from '../contract/fields';
import { LIMITS } from '../contract/limits';
import { getIsoWeekday } from '../time';
import { MAX_WEEK_COUNT } from './shiftRecurrence';
import type { WeekCopySummary } from './weekCopySummary';

const SERIES_SCOPES = ['single', 'following'] as const;

/** `following` is the shift and the later shifts of its series. */
export type SeriesScope = (typeof SERIES_SCOPES)[number];

export interface ShiftChangeResult {
  changedCount: number;
  /** Workers affected by a change to a shift that starts within 24 hours. */
  urgentUserIds: string[];
}

export const instructionsSchema = createTextSchema(LIMITS.textLength);

export const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1, 'Choose at least one day.')
  .max(7);

const weekStartSchema = localDateSchema.pipe(
  z.string().refine((date) => getIsoWeekday(date) === 1, 'Choose a Monday.'),
);
const unpaidBreakSchema = z.int().min(0).nullish();
const assignmentFields = { staffUserId: idSchema.nullable(), isOffered: z.boolean().nullish() };
const selectionFields = { shiftId: idSchema, seriesScope: z.enum(SERIES_SCOPES).nullish() };

export const shiftCallables = {
  createShifts: {
    role: 'admin',
    request: z.object({
      idempotencyKey: uuidSchema,
      siteId: idSchema,
      ...assignmentFields,
      localStart: localDateTimeSchema,
      localEnd: localDateTimeSchema,
      weekCount: z
        .int()
        .min(1)
        .max(MAX_WEEK_COUNT, `Repeat for up to ${MAX_WEEK_COUNT} weeks.`)
        .nullish(),
      weekdays: weekdaysSchema.nullish(),
      instructions: createOptionalSchema(instructionsSchema),
      unpaidBreakMin: unpaidBreakSchema,
    }),
    result: z.custom<{ shiftIds: string[] }>(),
  },
  /** Edits, reassigns, unassigns or offers. A null or missing field keeps its stored value. */
  updateShift: {
    role: 'admin',
    request: z.object({
      idempotencyKey: uuidSchema,
      ...selectionFields,
      siteId: idSchema.nullish(),
      assignment: z.object(assignmentFields).nullish(),
      times: z.object({ localStart: localDateTimeSchema, localEnd: localDateTimeSchema }).nullish(),
      /** An empty string removes the instructions. */
      instructions: instructionsSchema.nullish(),
      unpaidBreakMin: unpaidBreakSchema,
    }),
    result: z.custom<ShiftChangeResult>(),
  },
  cancelShift: {
    role: 'admin',
    request: z.object(selectionFields),
    result: z.custom<ShiftChangeResult>(),
  },
  copyWeek: {
    role: 'admin',
    isLongRunning: true,
    request: z
      .object({
        sourceWeekStart: weekStartSchema,
        targetWeekStart: weekStartSchema,
        isDryRun: z.boolean(),
      })
      .refine(({ sourceWeekStart, targetWeekStart }) => sourceWeekStart !== targetWeekStart, {
        path: ['targetWeekStart'],
        message: 'Choose a different week.',
      }),
    result: z.custom<WeekCopySummary>(),
  },
  claimShift: {
    role: 'staff',
    request: z.object({ shiftId: idSchema }),
    result: emptyResult,
  },
  reportAbsence: {
    role: 'staff',
    request: z.object({ shiftId: idSchema, reason: reasonSchema }),
    result: emptyResult,
  },
  withdrawAbsence: {
    role: 'staff',
    request: z.object({ shiftId: idSchema }),
    result: emptyResult,
  },
} satisfies AgencyCallableDefinitions;
