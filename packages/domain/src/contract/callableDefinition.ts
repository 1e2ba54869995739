import { z } from 'zod';

export interface CallableDefinition {
  request: z.ZodType;
  /** Carries the result's type; results are not parsed at run time. */
  result: z.ZodType;
  /** Gives the function more memory, and the function and its caller a longer timeout. */
  isLongRunning?: boolean;
}

/** `member` is any active member; `owner` is the billing owner. */
export type RequiredRole = 'member' | 'staff' | 'admin' | 'owner';

/** A callable whose request also has `agencyId`, which the client adds and the wrapper parses. */
export interface AgencyCallableDefinition extends CallableDefinition {
  role: RequiredRole;
  isAllowedWhenReadOnly?: boolean;
}

export type CallableDefinitions = Record<string, CallableDefinition>;
export type AgencyCallableDefinitions = Record<string, AgencyCallableDefinition>;

export const emptyRequest = z.object({});
export const emptyResult = z.custom<Record<string, never>>();
