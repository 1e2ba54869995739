import { z } from 'zod';

import { emptyResult, type AgencyCallableDefinitions } from '../contract/callableDefinition';
import {
  createOptionalSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  reasonSchema,
  uuidSchema,
} from '../contract/fields';
import { LIMITS } from '../contract/limits';
import { formatCount, formatDuration } from '../time';
import { MAX_ADJUSTMENT_MIN } from './adjustment';
import { calculateClaimedMin } from './timeRequest';

const MAX_APPROVAL_LINE_COUNT = 2000;

// There is no minimum: the handlers refuse a deduction that exceeds the shift's payable minutes.
const minutesSchema = z
  .int()
  .max(MAX_ADJUSTMENT_MIN, `Enter ${formatDuration(MAX_ADJUSTMENT_MIN)} or less.`);

const adjustmentRequestSchema = z.object({
  idempotencyKey: uuidSchema,
  lineId: idSchema,
  adjustmentMin: minutesSchema.refine((minutes) => minutes !== 0, 'Enter at least 1 minute.'),
  reason: reasonSchema,
});

export const exportPeriodSchema = z
  .object({ fromDate: localDateSchema, toDate: localDateSchema })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ['toDate'],
    message: 'Choose a last day on or after the first day.',
  });

export const exportDefinition = {
  role: 'admin',
  isAllowedWhenReadOnly: true,
  isLongRunning: true,
  request: exportPeriodSchema,
  result: z.custom<{ fileName: string; csv: string }>(),
} as const;

const summaryDefinition = {
  ...exportDefinition,
  request: exportPeriodSchema.safeExtend({
    /**
     * True closes the period; false gives a preview. The default is `hasPeriodEnded`. Only a payroll
     * summary can close a period that has not ended.
     */
    isFinal: z.boolean().nullish(),
  }),
} as const;

export const timesheetCallables = {
  addAdjustment: {
    role: 'admin',
    request: adjustmentRequestSchema,
    result: emptyResult,
  },
  createCorrectionLine: {
    role: 'admin',
    request: adjustmentRequestSchema,
    result: z.custom<{ lineId: string }>(),
  },
  approveTimesheetLines: {
    role: 'admin',
    isLongRunning: true,
    request: z.object({
      lineIds: z
        .array(idSchema)
        .max(
          MAX_APPROVAL_LINE_COUNT,
          `Approve up to ${formatCount(MAX_APPROVAL_LINE_COUNT, 'line')} at a time.`,
        ),
      expectedRevisions: z.record(idSchema, z.int()).nullish(),
    }),
    result: z.custom<{ changedLineIds: string[] }>(),
  },
  createTimeRequest: {
    role: 'staff',
    request: z
      .object({
        idempotencyKey: uuidSchema,
        shiftId: idSchema,
        claimedMin: minutesSchema.min(0),
        claimedTimes: z
          .object({ startAt: instantSchema, endAt: instantSchema, breakMin: minutesSchema.min(0) })
          .nullish(),
        reason: reasonSchema,
      })
      .refine(
        ({ claimedMin, claimedTimes }) =>
          !claimedTimes || calculateClaimedMin(claimedTimes) === claimedMin,
        { path: ['claimedMin'], message: 'The total doesn’t match the times worked.' },
      ),
    result: z.custom<{ timeRequestId: string }>(),
  },
  resolveTimeRequest: {
    role: 'admin',
    request: z.object({
      timeRequestId: idSchema,
      isApproved: z.boolean(),
      adjustmentMin: minutesSchema.nullish(),
      reply: createOptionalSchema(createTextSchema(LIMITS.textLength)),
    }),
    result: emptyResult,
  },
  exportTimesheet: {
    ...exportDefinition,
    request: exportPeriodSchema.safeExtend({
      staffUserId: idSchema.nullish(),
      siteId: idSchema.nullish(),
    }),
  },
  exportPayrollSummary: summaryDefinition,
  exportSiteSummary: summaryDefinition,
} satisfies AgencyCallableDefinitions;
