// Field schemas shared by forms and handlers. Forms display these messages beside the field.
import { z } from 'zod';

import { formatCount, isValidLocalDate, isValidLocalDateTime, isValidTimezone } from '../time';
import { LIMITS } from './limits';

// With the `u` flag, the range matches unpaired surrogates only. Firestore cannot store them.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;
// Firestore reserves ids of the form `__name__`.
const DOCUMENT_ID_PATTERN = /^(?!__.*__$)[A-Za-z0-9_-]{1,128}$/;
// Zero-width and text-direction characters, which copied text often contains.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const SUPPORTED_YEAR_PATTERN = /^20\d\d-/;
const MAX_INSTANT = Date.UTC(9999, 0, 1);

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Multi-line text, trimmed; can be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${formatCount(maxLength, 'character')} or fewer.`)
    .refine((text) => !LONE_SURROGATE_PATTERN.test(text), 'Remove the broken character or emoji.');
}

/** Single-line text in NFC with collapsed whitespace; can be empty. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => removeInvisibleCharacters(text).replace(/\s+/g, ' ').normalize())
    .pipe(createTextSchema(maxLength));
}

/** Maps a missing, null or empty value to null. Callables deliver `undefined` as null. */
export function createOptionalSchema(schema: z.ZodType<string, string>) {
  return schema.nullish().transform((text) => (text === '' ? null : (text ?? null)));
}

export function createRequiredSchema(schema: z.ZodType<string, string>, emptyMessage: string) {
  return schema.refine((text) => removeInvisibleCharacters(text).trim() !== '', emptyMessage);
}

export const idSchema = z.string().regex(DOCUMENT_ID_PATTERN, 'Choose one from the list.');

export const uuidSchema = z.guid().toLowerCase();

export const instantSchema = z.int().min(0).max(MAX_INSTANT);

export const nameSchema = createRequiredSchema(
  createLineSchema(LIMITS.nameLength),
  'Enter a name.',
);

export const reasonSchema = createRequiredSchema(
  createTextSchema(LIMITS.textLength),
  'Enter a reason.',
);

export const emailSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address.')
  .max(LIMITS.emailLength, `Use ${LIMITS.emailLength} characters or fewer.`)
  .pipe(z.email('Enter an email address like name@example.com.'));

export const passwordSchema = z
  .string()
  .min(LIMITS.minPasswordLength, `Use at least ${LIMITS.minPasswordLength} characters.`)
  .max(LIMITS.maxPasswordLength, `Use ${LIMITS.maxPasswordLength} characters or fewer.`)
  .refine((text) => !LONE_SURROGATE_PATTERN.test(text), 'Remove the broken character or emoji.');

export const timezoneSchema = z.string().refine(isValidTimezone, 'Choose a time zone.');

export const localDateSchema = z
  .string()
  .refine(isValidLocalDate, { message: 'Choose a valid date.', abort: true })
  .regex(SUPPORTED_YEAR_PATTERN, 'Choose a date between 2000 and 2099.');

export const localDateTimeSchema = z
  .string()
  .refine(isValidLocalDateTime, 'Choose a valid date and time.')
  .regex(SUPPORTED_YEAR_PATTERN, 'Choose a date between 2000 and 2099.');

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);
