import { REFUSAL_CODES, type RefusalDetails, type RefusalReason } from '@dutymark/domain';
import { HttpsError } from 'firebase-functions/https';

/** `message` is technical; the app maps `reason` to display text. */
export function createRefusal(
  reason: RefusalReason,
  message: string,
  details: Omit<RefusalDetails, 'reason'> = {},
): HttpsError {
  return new HttpsError(REFUSAL_CODES[reason], message, { reason, ...details });
}

/** The app displays `fieldMessage` beside the form field named `field`. */
export function createFieldRefusal(field: string, fieldMessage: string): HttpsError {
  return createRefusal('invalid_input', `Invalid request field "${field}": ${fieldMessage}`, {
    field,
    fieldMessage,
  });
}
