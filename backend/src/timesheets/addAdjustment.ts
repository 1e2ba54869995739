import type { AgencyHandler } from '../platform/handler';
import { adjustLine } from './adjustLine';

export const addAdjustment: AgencyHandler<'addAdjustment'> = async (request, context) => {
  await adjustLine(request, context, 'draft');
  return {};
};
