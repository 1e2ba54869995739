// Autofill is off because it offers the admin's own details, not the member's.
export const MEMBER_INPUT_PROPS = {
  name: {
    name: 'name',
    label: 'Name',
    autoCapitalize: 'words',
    autoComplete: 'off',
    autoCorrect: false,
  },
  phone: { name: 'phone', label: 'Phone (optional)', inputMode: 'tel', autoComplete: 'off' },
  payrollId: {
    name: 'payrollId',
    label: 'Payroll ID (optional)',
    hint: 'Appears in the payroll summary export.',
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'done',
  },
} as const;
