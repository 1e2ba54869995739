import type { AgencyHandler } from '../platform/handler';
import { adjustLine } from './adjustLine';

export const createCorrectionLine: AgencyHandler<'createCorrectionLine'> = (request, context) =>
  adjustLine(request, context, 'approved');
