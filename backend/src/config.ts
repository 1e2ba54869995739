import { z } from 'zod';

const environmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  BILLING_EMAIL: z.email(),
  BILLING_MANAGE_URL: z.httpUrl(),
  LINK_BASE_URL: z.httpUrl().overwrite((url) => url.replace(/\/$/, '')),
  APPLE_TEAM_ID: z.string().length(10),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .min(1)
    .transform((fingerprints) => fingerprints.split(',').map((fingerprint) => fingerprint.trim())),
  APP_STORE_URL: z.httpUrl(),
  PLAY_STORE_URL: z.httpUrl(),
});

export function parseConfig(environment: NodeJS.ProcessEnv) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      `Invalid configuration; see backend/.env.example.\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
