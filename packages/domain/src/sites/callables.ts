import { z } from 'zod';

import { emptyResult, type AgencyCallableDefinitions } from '../contract/callableDefinition';
import {
  createLineSchema,
  createRequiredSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from '../contract/fields';
import { LIMITS } from '../contract/limits';
import { SITE_RADIUS_M } from './site';

export const siteCallables = {
  saveSite: {
    role: 'admin',
    request: z.object({
      siteId: idSchema,
      name: nameSchema,
      address: createRequiredSchema(createLineSchema(LIMITS.addressLength), 'Enter an address.'),
      lat: latitudeSchema,
      lng: longitudeSchema,
      radiusM: z.int().min(SITE_RADIUS_M.min).max(SITE_RADIUS_M.max).nullish(),
    }),
    result: emptyResult,
  },
  archiveSite: {
    role: 'admin',
    request: z.object({ siteId: idSchema }),
    result: emptyResult,
  },
  restoreSite: {
    role: 'admin',
    request: z.object({ siteId: idSchema }),
    result: emptyResult,
  },
} satisfies AgencyCallableDefinitions;
