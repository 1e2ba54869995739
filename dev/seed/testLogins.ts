export const TEST_PASSWORD = 'dutymark-demo';

export const TEST_LOGINS = [
  { name: 'Priya Nair', email: 'priya@harbourcare.test', description: 'Admin and billing owner' },
  { name: 'Marcus Hale', email: 'marcus@harbourcare.test', description: 'Admin' },
  { name: 'Amara Obi', email: 'amara@harbourcare.test', description: 'Staff, can clock in now' },
  { name: 'Jon Park', email: 'jon@harbourcare.test', description: 'Staff, clocked in' },
  { name: 'Tom Reyes', email: 'tom@harbourcare.test', description: 'Staff, late' },
] as const;
