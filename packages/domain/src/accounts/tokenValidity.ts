export const SIGN_IN_LINK_DURATION_MIN = 15;

/** An invite or sign-in token works once, and only before `expiresAt`. */
export function isTokenValid(
  { expiresAt, usedAt }: { expiresAt: number; usedAt: number | null },
  now: number,
): boolean {
  return usedAt === null && now < expiresAt;
}
