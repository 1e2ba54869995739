import {
  callables,
  idSchema,
  isAgencyCallable,
  type AccountCallableName,
  type AgencyCallableName,
  type CallableName,
  type ParsedRequest,
} from '@dutymark/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

import { accountHandlers, agencyHandlers } from '../handlers';
import { authorizeAgencyCall, requireCaller } from './authorization';
import type { Dependencies } from './dependencies';
import type { Caller } from './handler';
import { createFieldRefusal, createRefusal } from './refusal';

export interface Invocation {
  data: unknown;
  caller: Caller | null;
  clientAddress: string;
}

const agencyRequestSchema = z.object({ agencyId: idSchema });

function parseData<Output>(schema: z.ZodType<Output>, data: unknown): Output {
  const result = schema.safeParse(data ?? {});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw createFieldRefusal(issue?.path.join('.') ?? '', issue?.message ?? result.error.message);
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown): ParsedRequest<Name> {
  return parseData<unknown>(callables[name].request, data) as ParsedRequest<Name>;
}

async function executeAccountCallable<Name extends AccountCallableName>(
  name: Name,
  { data, caller, clientAddress }: Invocation,
  dependencies: Dependencies,
) {
  const request = parseRequest(name, data);
  const now = await dependencies.timeProvider.getNow();
  return accountHandlers[name](request, { ...dependencies, now, caller, clientAddress });
}

async function executeAgencyCallable<Name extends AgencyCallableName>(
  name: Name,
  invocation: Invocation,
  dependencies: Dependencies,
) {
  const caller = requireCaller(invocation.caller);
  const { agencyId } = parseData(agencyRequestSchema, invocation.data);
  const request = parseRequest(name, invocation.data);
  const context = await authorizeAgencyCall(name, agencyId, caller, dependencies);
  return agencyHandlers[name](request, context);
}

function isContentionError(error: unknown): boolean {
  return (error as { code?: unknown } | null)?.code === GrpcStatus.ABORTED;
}

/** The one wrapper around every handler: parsing, authorization and error mapping. */
export async function executeCallable(
  name: CallableName,
  invocation: Invocation,
  dependencies: Dependencies,
): Promise<unknown> {
  try {
    return isAgencyCallable(name)
      ? await executeAgencyCallable(name, invocation, dependencies)
      : await executeAccountCallable(name, invocation, dependencies);
  } catch (error) {
    throw isContentionError(error)
      ? createRefusal('write_conflict', `${name} exhausted its transaction attempts; retry it.`)
      : error;
  }
}
