import { createLineSchema, createOptionalSchema } from '../contract/fields';
import { LIMITS } from '../contract/limits';

const PHONE_SEPARATOR_PATTERN = /[\s()./\u2010-\u2015-]/g;
const PHONE_DIGITS_PATTERN = /^\+?\d{5,16}$/;

export const optionalPhoneSchema = createOptionalSchema(
  createLineSchema(LIMITS.nameLength).refine(
    (phone) =>
      phone === '' || PHONE_DIGITS_PATTERN.test(phone.replace(PHONE_SEPARATOR_PATTERN, '')),
    'Enter a phone number like 07700 900123.',
  ),
);

export const optionalPayrollIdSchema = createOptionalSchema(createLineSchema(LIMITS.nameLength));
