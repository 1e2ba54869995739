import { z } from 'zod';

import {
  emptyRequest,
  emptyResult,
  type CallableDefinitions,
} from '../contract/callableDefinition';
import {
  emailSchema,
  idSchema,
  nameSchema,
  passwordSchema,
  timezoneSchema,
} from '../contract/fields';

export interface InviteSummary {
  agencyName: string;
  email: string;
  hasAccount: boolean;
}

/**
 * Why the app asks for a new password after a sign-in link.
 * - `replaced`: this was the account's first link, so the previous password no longer works.
 * - `requested`: the link was requested to reset the password.
 */
export type PasswordPrompt = 'replaced' | 'requested';

export interface LinkRedemption {
  customToken: string;
  passwordPrompt: PasswordPrompt | null;
}

const MAX_TOKEN_LENGTH = 4096;

// A malformed token passes, so that it gets the same refusal as an unknown one.
const tokenSchema = z.string().trim().max(MAX_TOKEN_LENGTH);

/** Callables that need no membership. */
export const accountCallables = {
  getServerTime: { request: emptyRequest, result: z.custom<{ now: number }>() },
  registerAgency: {
    request: z.object({
      agencyName: nameSchema,
      adminName: nameSchema,
      email: emailSchema,
      /** Required unless the caller is signed in to the account of `email`. */
      password: passwordSchema.nullish(),
      timezone: timezoneSchema,
    }),
    result: z.custom<{ agencyId: string }>(),
  },
  getInvite: { request: z.object({ token: tokenSchema }), result: z.custom<InviteSummary>() },
  acceptInvite: {
    request: z.object({
      token: tokenSchema,
      /** Required when the invited email has no account; otherwise ignored. */
      password: passwordSchema.nullish(),
    }),
    result: z.custom<{ agencyId: string }>(),
  },
  requestSignInLink: {
    request: z.object({ email: emailSchema, isPasswordReset: z.boolean().nullish() }),
    result: emptyResult,
  },
  redeemSignInLink: {
    request: z.object({ token: tokenSchema }),
    result: z.custom<LinkRedemption>(),
  },
  releasePushToken: {
    request: z.object({ userId: idSchema, pushToken: tokenSchema }),
    result: emptyResult,
  },
  deleteAccount: { request: emptyRequest, result: emptyResult },
} satisfies CallableDefinitions;
