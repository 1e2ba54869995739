import { z } from 'zod';

import { emptyResult, type AgencyCallableDefinitions } from '../contract/callableDefinition';
import {
  createRequiredSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  reasonSchema,
  uuidSchema,
} from '../contract/fields';
import { LIMITS } from '../contract/limits';
import { ATTENDANCE_REPORT_CAUSES, type AttendanceReport } from './attendanceReport';
import type { ClockEvent } from './clockEvent';
import type { ShiftNote } from './shiftNote';

const MAX_DEVICE_FIELD_LENGTH = 200;

const deviceFieldSchema = createTextSchema(MAX_DEVICE_FIELD_LENGTH);

// Phones report an invalid fix with `accuracyM <= 0`, which must not prevent a clock-out.
const locationSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number(),
  isMocked: z.boolean(),
});

const optionalLocationSchema = locationSchema.nullish().transform((location) => location ?? null);

const clockRequestSchema = z.object({
  shiftId: idSchema,
  deviceTime: instantSchema,
  device: z.object({
    deviceId: deviceFieldSchema,
    deviceModel: deviceFieldSchema,
    osVersion: deviceFieldSchema,
    appVersion: deviceFieldSchema,
  }),
});

const outboxRequestSchema = z.object({
  shiftId: idSchema,
  clientId: uuidSchema,
  deviceTime: instantSchema,
});

export const noteTextSchema = createRequiredSchema(
  createTextSchema(LIMITS.textLength),
  'Write a note first.',
);

export const clockCallables = {
  clockIn: {
    role: 'staff',
    request: clockRequestSchema.extend({ location: locationSchema }),
    result: z.custom<{ clockEvent: ClockEvent }>(),
  },
  clockOut: {
    role: 'staff',
    isAllowedWhenReadOnly: true,
    request: clockRequestSchema.extend({ location: optionalLocationSchema }),
    result: z.custom<{ clockEvent: ClockEvent }>(),
  },
  // The outbox can send the next two after the assignee's role or the agency's plan has changed.
  addNote: {
    role: 'member',
    isAllowedWhenReadOnly: true,
    request: outboxRequestSchema.extend({ text: noteTextSchema }),
    result: z.custom<{ note: ShiftNote }>(),
  },
  createAttendanceReport: {
    role: 'member',
    isAllowedWhenReadOnly: true,
    request: outboxRequestSchema.extend({
      type: z.enum(['in', 'out']),
      cause: z.enum(ATTENDANCE_REPORT_CAUSES),
      location: optionalLocationSchema,
    }),
    result: z.custom<{ report: AttendanceReport }>(),
  },
  rejectAttendanceReport: {
    role: 'admin',
    request: z.object({ reportId: idSchema, reason: reasonSchema }),
    result: emptyResult,
  },
} satisfies AgencyCallableDefinitions;
