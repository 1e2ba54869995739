/** Display text of each flag, for screens and CSV files. */
export const SHIFT_FLAG_LABELS = {
  late: 'late',
  missed: 'missed',
  duration_mismatch: 'hours differ from schedule',
  off_site_clock_out: 'off-site clock-out',
  unverified_clock_out: 'unverified clock-out',
  auto_clock_out: 'auto clock-out',
  clock_drift: 'phone clock drift',
} as const;

export type ShiftFlag = keyof typeof SHIFT_FLAG_LABELS;
