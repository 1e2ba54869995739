import {
  addDays,
  getInstant,
  getLocalDate,
  getLocalInterval,
  getLocalTime,
  getOccurrence,
  HOUR_MS,
  idSchema,
  instructionsSchema,
  localDateSchema,
  MINUTE_MS,
  validateShift,
  weekdaysSchema,
  type CallableInput,
  type Interval,
  type LocalDate,
  type LocalInterval,
  type Shift,
} from '@dutymark/domain';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { getAssignmentValue, parseAssignmentValue } from '../../components/assignmentValue';
import type { ShiftUpdate } from '../../data/useUpdateShift';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_DURATION_MS = 8 * HOUR_MS;
const START_STEP_MS = 15 * MINUTE_MS;

const FORM_FIELDS_BY_REQUEST_FIELD = {
  staffUserId: 'assignmentValue',
  localStart: 'date',
  localEnd: 'endTime',
  unpaidBreakMin: 'unpaidBreakMin',
} as const;

const shiftFieldsSchema = z.object({
  siteId: z.string().min(1, 'Choose a site.').pipe(idSchema),
  assignmentValue: z.string(),
  date: localDateSchema,
  startTime: z.string(),
  endTime: z.string(),
  isLongerThanDay: z.boolean(),
  /** Null for a shift that does not repeat. */
  weekCount: z.int().nullable(),
  /** Null stands for the weekday of `date`. */
  weekdays: weekdaysSchema.nullable(),
  unpaidBreakMin: z
    .string()
    .trim()
    .regex(/^(\d{1,4}\s*(m|mins?|minutes?)?)?$/i, 'Enter whole minutes, like 30.')
    .transform((text) => (text === '' ? 0 : parseInt(text, 10))),
  instructions: instructionsSchema,
});

export type ShiftFormInput = z.input<typeof shiftFieldsSchema>;
export type ShiftFormOutput = z.output<typeof shiftFieldsSchema>;
type TimeValues = Pick<ShiftFormInput, 'date' | 'startTime' | 'endTime' | 'isLongerThanDay'>;

/** The fields of a shift that the form displays. */
export type ShiftTemplate = Interval &
  Pick<Shift, 'siteId' | 'staffUserId' | 'isOffered' | 'unpaidBreakMin' | 'instructions'>;

/** An `endTime` that is not after `startTime` is on the next day. */
export function getFormLocalInterval(values: TimeValues): LocalInterval {
  const { date, startTime, endTime, isLongerThanDay } = values;
  const endDayOffset = Number(endTime <= startTime) + Number(isLongerThanDay);
  return {
    localStart: `${date}T${startTime}`,
    localEnd: `${addDays(date, endDayOffset)}T${endTime}`,
  };
}

export function getFormInterval(values: TimeValues, timezone: string): Interval {
  return getOccurrence(getFormLocalInterval(values), 0, timezone);
}

export function createShiftFormSchema(timezone: string, getNow: () => number) {
  return shiftFieldsSchema.pipe(
    z.custom<ShiftFormOutput>().superRefine((values, context) => {
      const shift = {
        ...getFormInterval(values, timezone),
        ...parseAssignmentValue(values.assignmentValue),
        unpaidBreakMin: values.unpaidBreakMin,
      };
      const error = validateShift(shift, getNow());
      if (error !== null) {
        const path = [FORM_FIELDS_BY_REQUEST_FIELD[error.field]];
        context.addIssue({ code: 'custom', path, message: error.message });
      }
    }),
  );
}

/** Starts at 09:00, or at the next quarter hour if 09:00 on the current date has passed. */
export function getDefaultInterval(date: LocalDate, timezone: string, now: number): Interval {
  const defaultStartAt = getInstant(`${date}T${DEFAULT_START_TIME}`, timezone);
  const startAt =
    date === getLocalDate(now, timezone)
      ? Math.max(defaultStartAt, Math.ceil(now / START_STEP_MS) * START_STEP_MS)
      : defaultStartAt;
  return { startAt, endAt: startAt + DEFAULT_DURATION_MS };
}

export function buildFormValues(template: ShiftTemplate, timezone: string): ShiftFormInput {
  const times = {
    date: getLocalDate(template.startAt, timezone),
    startTime: getLocalTime(template.startAt, timezone),
    endTime: getLocalTime(template.endAt, timezone),
  };
  const earliestLocalEnd = getFormLocalInterval({ ...times, isLongerThanDay: false }).localEnd;
  return {
    siteId: template.siteId,
    assignmentValue: getAssignmentValue(template),
    ...times,
    isLongerThanDay: getLocalInterval(template, timezone).localEnd > earliestLocalEnd,
    weekCount: null,
    weekdays: null,
    unpaidBreakMin: template.unpaidBreakMin === 0 ? '' : String(template.unpaidBreakMin),
    instructions: template.instructions ?? '',
  };
}

export function buildCreateRequest(
  values: ShiftFormOutput,
): Omit<CallableInput<'createShifts'>, 'idempotencyKey'> {
  const { siteId, weekCount, instructions, unpaidBreakMin } = values;
  return {
    siteId,
    ...parseAssignmentValue(values.assignmentValue),
    ...getFormLocalInterval(values),
    weekCount,
    weekdays: weekCount === null ? null : values.weekdays,
    instructions,
    unpaidBreakMin,
  };
}

function omitIfEqual<Value>(value: Value, initialValue: Value): Value | null {
  return isEqual(value, initialValue) ? null : value;
}

/** Sends only what differs from `initialShift`, so a concurrent claim or edit is not reverted. */
export function buildShiftUpdate(
  initialShift: Shift,
  values: ShiftFormOutput,
  timezone: string,
): ShiftUpdate {
  const { staffUserId, isOffered } = initialShift;
  return {
    shiftId: initialShift.id,
    siteId: omitIfEqual(values.siteId, initialShift.siteId),
    assignment: omitIfEqual(parseAssignmentValue(values.assignmentValue), {
      staffUserId,
      isOffered,
    }),
    times: omitIfEqual(getFormLocalInterval(values), getLocalInterval(initialShift, timezone)),
    instructions: omitIfEqual(values.instructions, initialShift.instructions ?? ''),
    unpaidBreakMin: omitIfEqual(values.unpaidBreakMin, initialShift.unpaidBreakMin),
  };
}
