import type {
  AccountCallableName,
  Agency,
  AgencyCallableName,
  CallableResult,
  Membership,
  ParsedRequest,
} from '@dutymark/domain';

import type { AgencyCollections } from './collections';
import type { Dependencies } from './dependencies';

export interface Caller {
  userId: string;
  /** The ID token's `auth_time` in epoch milliseconds. */
  authTime: number;
}

export interface AccountContext extends Dependencies {
  now: number;
  /** Null when signed out. */
  caller: Caller | null;
  clientAddress: string;
}

/** What code needs to work in one agency, for a callable or for the scheduled job. */
export interface AgencyScope extends Dependencies {
  now: number;
  /** Read outside any transaction. Read it again in a transaction that depends on the plan. */
  agency: Agency;
  collections: AgencyCollections;
}

export interface AgencyContext extends AgencyScope {
  callableName: AgencyCallableName;
  /** The caller's active membership. */
  member: Membership;
}

export type AccountHandler<Name extends AccountCallableName> = (
  request: ParsedRequest<Name>,
  context: AccountContext,
) => Promise<CallableResult<Name>>;

export type AgencyHandler<Name extends AgencyCallableName> = (
  request: ParsedRequest<Name>,
  context: AgencyContext,
) => Promise<CallableResult<Name>>;

export type AccountHandlers = { [Name in AccountCallableName]: AccountHandler<Name> };
export type AgencyHandlers = { [Name in AgencyCallableName]: AgencyHandler<Name> };
