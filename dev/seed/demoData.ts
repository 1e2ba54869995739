import { SAMPLE_ADDRESSES } from './sampleAddresses';

const OAK_HOUSE = { siteId: 'oak-house', name: 'Oak House', ...SAMPLE_ADDRESSES[0] };
const ELM_LODGE = { siteId: 'elm-lodge', name: 'Elm Lodge', ...SAMPLE_ADDRESSES[1] };
const RIVERSIDE = { siteId: 'riverside-court', name: 'Riverside Court', ...SAMPLE_ADDRESSES[2] };

export const DEMO_SITES = [OAK_HOUSE, ELM_LODGE, RIVERSIDE] as const;

export type ShiftOutcome =
  | 'on_time'
  | 'late'
  | 'off_site_clock_out'
  | 'no_clock_in'
  | 'attendance_report'
  | 'absence_report';

export interface DemoWorker {
  name: string;
  site: (typeof DEMO_SITES)[number];
  /** Start of the current shift, relative to the last quarter hour. Other shifts repeat its time. */
  startOffsetMin: number;
  durationMin: number;
  unpaidBreakMin?: number;
  instructions?: string;
  /** Outcomes of the current shift and the one before it; all others are `on_time`. */
  currentOutcome?: ShiftOutcome;
  previousOutcome?: ShiftOutcome;
}

export const DEMO_WORKERS: DemoWorker[] = [
  {
    name: 'Amara Obi',
    site: OAK_HOUSE,
    startOffsetMin: 15,
    durationMin: 510,
    unpaidBreakMin: 30,
    instructions: 'Use the side entrance. Handover is in the staff room.',
    currentOutcome: 'no_clock_in',
  },
  {
    name: 'Jon Park',
    site: OAK_HOUSE,
    startOffsetMin: -135,
    durationMin: 480,
    previousOutcome: 'off_site_clock_out',
  },
  {
    name: 'Tom Reyes',
    site: ELM_LODGE,
    startOffsetMin: -15,
    durationMin: 480,
    currentOutcome: 'no_clock_in',
    previousOutcome: 'attendance_report',
  },
  {
    name: 'Ines Duarte',
    site: ELM_LODGE,
    startOffsetMin: -15,
    durationMin: 360,
    currentOutcome: 'attendance_report',
  },
  {
    name: 'Lena Novak',
    site: RIVERSIDE,
    startOffsetMin: -195,
    durationMin: 480,
    previousOutcome: 'late',
  },
  { name: 'Sami Haddad', site: OAK_HOUSE, startOffsetMin: -195, durationMin: 480 },
  {
    name: 'Şule Öztürk',
    site: ELM_LODGE,
    startOffsetMin: -75,
    durationMin: 720,
    unpaidBreakMin: 45,
  },
  { name: 'Owen Price', site: RIVERSIDE, startOffsetMin: -495, durationMin: 480 },
  {
    name: 'Grace Mensah',
    site: ELM_LODGE,
    startOffsetMin: -255,
    durationMin: 240,
    currentOutcome: 'no_clock_in',
  },
  { name: 'Wei Lin', site: OAK_HOUSE, startOffsetMin: 105, durationMin: 480 },
  {
    name: 'Noor Rahman',
    site: RIVERSIDE,
    startOffsetMin: 45,
    durationMin: 480,
    currentOutcome: 'absence_report',
  },
];
