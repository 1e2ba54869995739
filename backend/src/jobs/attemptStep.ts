import { logger } from 'firebase-functions/logger';

/** Returns undefined if `step` fails. Its work stays due, so the next run retries it. */
export async function attemptStep<Result>(
  description: string,
  step: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await step;
  } catch (error) {
    logger.error(`The scheduled job failed for ${description}.`, error);
    return undefined;
  }
}
