import { z } from 'zod';

const configSchema = z.object({
  firebase: z.object({
    apiKey: z.string().min(1),
    appId: z.string().min(1),
    projectId: z.string().min(1),
  }),
});

export function parseConfig(config: unknown) {
  const result = configSchema.safeParse(config);
  if (!result.success) {
    throw new Error(
      `Invalid mobile/config.json; see config.example.json.\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
