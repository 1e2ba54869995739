import { z } from 'zod';

import { emptyResult, type AgencyCallableDefinitions } from '../contract/callableDefinition';
import { createRequiredSchema, createTextSchema, idSchema, uuidSchema } from '../contract/fields';
import { LIMITS } from '../contract/limits';

const bodySchema = createRequiredSchema(createTextSchema(LIMITS.textLength), 'Write a message.');

export const announcementSchema = z.discriminatedUnion('audience', [
  z.object({ audience: z.literal('member'), toUserId: idSchema, body: bodySchema }),
  z.object({ audience: z.literal('site'), siteId: idSchema, body: bodySchema }),
  z.object({ audience: z.literal('all_staff'), body: bodySchema }),
]);

export type Announcement = z.output<typeof announcementSchema>;

export const messageCallables = {
  sendMessage: {
    role: 'admin',
    isLongRunning: true,
    request: announcementSchema.and(z.object({ idempotencyKey: uuidSchema })),
    result: z.custom<{ recipientCount: number }>(),
  },
  setAlertEmail: {
    role: 'admin',
    isAllowedWhenReadOnly: true,
    request: z.object({ isEnabled: z.boolean() }),
    result: emptyResult,
  },
} satisfies AgencyCallableDefinitions;
