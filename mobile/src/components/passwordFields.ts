import { LIMITS } from '@dutymark/domain';
import { z } from 'zod';

export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

export const CURRENT_PASSWORD_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
  hint: `At least ${LIMITS.minPasswordLength} characters.`,
} as const;
