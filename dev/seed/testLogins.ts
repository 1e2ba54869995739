import { deburr } from 'es-toolkit';

export const TEST_PASSWORD = 'dutymark-demo';

export function getDemoEmail(name: string): string {
  return `${deburr(name).split(' ')[0]}@harbourcare.test`.toLowerCase();
}

function buildLogin(name: string, description: string) {
  return { name, email: getDemoEmail(name), description };
}

export const TEST_LOGINS = [
  buildLogin('Priya Nair', 'Admin and billing owner'),
  buildLogin('Marcus Hale', 'Admin'),
  buildLogin('Amara Obi', 'Staff, can clock in now'),
  buildLogin('Jon Park', 'Staff, clocked in'),
  buildLogin('Tom Reyes', 'Staff, late and away from the site'),
] as const;
