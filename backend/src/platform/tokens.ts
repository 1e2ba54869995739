import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as hex, which mail and chat apps do not split or reformat in a URL. */
export function generateToken(): string {
  return randomBytes(32).toString('hex');
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
