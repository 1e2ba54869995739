import { createRequiredSchema, createTextSchema, LIMITS } from '@dutymark/domain';

/** A worker who does not get the minutes that they claimed is always told why. */
export const replySchema = createRequiredSchema(
  createTextSchema(LIMITS.textLength),
  'Tell them why.',
);
