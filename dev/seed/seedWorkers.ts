import { randomUUID } from 'node:crypto';

import { getAgencyCollections } from '@dutymark/backend/src/platform/collections';
import { requireDocument } from '@dutymark/backend/src/platform/documents';
import {
  addDaysToDateTime,
  getIsoWeekday,
  getLocalDate,
  getLocalDateTime,
  MINUTE_MS,
  type CallableInput,
} from '@dutymark/domain';

import { devDependencies } from '../backend/devDependencies';
import { DEMO_WORKERS, type DemoWorker } from './demoData';
import { callAt, type Actor } from './seedClient';
import { simulateShift } from './simulateShift';
import { getDemoEmail, TEST_PASSWORD } from './testLogins';

export interface SeedContext {
  owner: Actor;
  timezone: string;
  registeredAt: number;
  now: number;
}

export const HISTORY_DAY_COUNT = 21;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
/** Working days, as offsets from the weekday of the current shift. */
const WEEKDAY_OFFSETS = [0, 1, 4, 6];
const CURRENT_SHIFT_INDEX = (HISTORY_DAY_COUNT / 7) * WEEKDAY_OFFSETS.length;

export async function seedMember(
  { owner, registeredAt }: SeedContext,
  invite: CallableInput<'createInvite'>,
): Promise<Actor> {
  const { userId, inviteUrl } = await callAt(registeredAt, owner, 'createInvite', invite);
  const token = new URL(inviteUrl).searchParams.get('token') ?? '';
  await callAt(registeredAt, null, 'acceptInvite', { token, password: TEST_PASSWORD });
  return { agencyId: owner.agencyId, userId };
}

function seedSchedule(
  { owner, timezone, registeredAt, now }: SeedContext,
  profile: DemoWorker,
  staffUserId: string,
) {
  const startAt = now - (now % QUARTER_HOUR_MS) + profile.startOffsetMin * MINUTE_MS;
  const weekday = getIsoWeekday(getLocalDate(startAt, timezone));
  const getFirstOccurrence = (instant: number) =>
    addDaysToDateTime(getLocalDateTime(instant, timezone), -HISTORY_DAY_COUNT);
  return callAt(registeredAt, owner, 'createShifts', {
    idempotencyKey: randomUUID(),
    siteId: profile.site.siteId,
    staffUserId,
    localStart: getFirstOccurrence(startAt),
    localEnd: getFirstOccurrence(startAt + profile.durationMin * MINUTE_MS),
    weekdays: WEEKDAY_OFFSETS.map((offset) => ((weekday - 1 + offset) % 7) + 1),
    weekCount: 5,
    unpaidBreakMin: profile.unpaidBreakMin,
    instructions: profile.instructions,
  });
}

async function seedHistory(now: number, profile: DemoWorker, worker: Actor, shiftIds: string[]) {
  const { firestore } = devDependencies;
  const { shifts } = getAgencyCollections(firestore, worker.agencyId);
  const outcomesByIndex = {
    [CURRENT_SHIFT_INDEX - 1]: profile.previousOutcome,
    [CURRENT_SHIFT_INDEX]: profile.currentOutcome,
  };
  for (const [index, shiftId] of shiftIds.slice(0, CURRENT_SHIFT_INDEX + 1).entries()) {
    const shift = await requireDocument(firestore, shifts.doc(shiftId));
    await simulateShift(outcomesByIndex[index] ?? 'on_time', {
      worker,
      shift,
      site: profile.site,
      now,
    });
  }
}

export async function seedWorkers(context: SeedContext): Promise<void> {
  const schedules = [];
  // Sequential, because invites and shift creation lock agency-wide queries.
  for (const [index, profile] of DEMO_WORKERS.entries()) {
    const worker = await seedMember(context, {
      name: profile.name,
      email: getDemoEmail(profile.name),
      // Ofcom reserves 07700 900000 to 900999 for fiction.
      phone: `07700 900${100 + index}`,
      payrollId: `HC-${1001 + index}`,
    });
    schedules.push({ profile, worker, ...(await seedSchedule(context, profile, worker.userId)) });
  }
  await Promise.all(
    schedules.map(({ profile, worker, shiftIds }) =>
      seedHistory(context.now, profile, worker, shiftIds),
    ),
  );
}
