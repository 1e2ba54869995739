import {
  agencyCallables,
  isAgencyReadOnly,
  type AgencyCallableDefinition,
  type AgencyCallableName,
  type Membership,
  type RequiredRole,
} from '@dutymark/domain';

import { getAgencyCollections, getRootCollections } from './collections';
import type { Dependencies } from './dependencies';
import { readDocuments } from './documents';
import type { AgencyContext, Caller } from './handler';
import { createRefusal } from './refusal';

const ROLE_PREDICATES: Record<RequiredRole, (member: Membership) => boolean> = {
  member: () => true,
  staff: (member) => member.role === 'staff',
  admin: (member) => member.role === 'admin',
  owner: (member) => member.isOwner,
};

export function requireCaller(caller: Caller | null): Caller {
  if (caller === null) {
    throw createRefusal('unauthenticated', 'The request has no ID token.');
  }
  return caller;
}

/** Checks membership, token age, role and read-only state, and returns the handler's context. */
export async function authorizeAgencyCall(
  callableName: AgencyCallableName,
  agencyId: string,
  caller: Caller,
  dependencies: Dependencies,
): Promise<AgencyContext> {
  const { firestore, timeProvider } = dependencies;
  const definition: AgencyCallableDefinition = agencyCallables[callableName];
  const collections = getAgencyCollections(firestore, agencyId);
  const [now, [agency, member]] = await Promise.all([
    timeProvider.getNow(),
    readDocuments(firestore, [
      getRootCollections(firestore).agencies.doc(agencyId),
      collections.memberships.doc(caller.userId),
    ]),
  ]);

  if (agency === undefined || member?.status !== 'active') {
    throw createRefusal(
      'permission_denied',
      `User "${caller.userId}" is not an active member of agency "${agencyId}".`,
    );
  }
  if (caller.authTime < member.minAuthTime) {
    throw createRefusal(
      'permission_denied',
      `authTime ${caller.authTime} is earlier than minAuthTime ${member.minAuthTime}.`,
    );
  }
  if (!ROLE_PREDICATES[definition.role](member)) {
    throw createRefusal('permission_denied', `${callableName} requires role "${definition.role}".`);
  }
  if (!definition.isAllowedWhenReadOnly && isAgencyReadOnly(agency, now)) {
    throw createRefusal(
      'agency_read_only',
      `Agency "${agencyId}" with status "${agency.status}" is read-only.`,
    );
  }
  return { ...dependencies, callableName, now, agency, member, collections };
}
