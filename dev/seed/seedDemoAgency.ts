import { randomUUID } from 'node:crypto';

import { getAgencyCollections } from '@dutymark/backend/src/platform/collections';
import { getDocuments } from '@dutymark/backend/src/platform/documents';
import { addDays, DAY_MS, getLocalDate, getWeekStart } from '@dutymark/domain';

import { devDependencies } from '../backend/devDependencies';
import { DEMO_SITES } from './demoData';
import { callAt, runJobsAt } from './seedClient';
import { HISTORY_DAY_COUNT, seedMember, seedWorkers, type SeedContext } from './seedWorkers';
import { getDemoEmail, TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const TIMEZONE = 'Europe/London';
const [OWNER_LOGIN, ADMIN_LOGIN] = TEST_LOGINS;

async function seedAgency(now: number): Promise<SeedContext> {
  const registeredAt = now - (HISTORY_DAY_COUNT + 2) * DAY_MS;
  const { agencyId } = await callAt(registeredAt, null, 'registerAgency', {
    agencyName: 'Harbour Care',
    adminName: OWNER_LOGIN.name,
    email: OWNER_LOGIN.email,
    password: TEST_PASSWORD,
    timezone: TIMEZONE,
  });
  const { uid: userId } = await devDependencies.auth.getUserByEmail(OWNER_LOGIN.email);
  const owner = { agencyId, userId };
  await callAt(registeredAt, owner, 'startSubscription', { tier: 'small' });
  await Promise.all(DEMO_SITES.map((site) => callAt(registeredAt, owner, 'saveSite', site)));
  return { owner, timezone: TIMEZONE, registeredAt, now };
}

/** Adds an offered shift, and a shift for a worker whose invite is pending. */
async function seedOpenWork({ owner, now }: SeedContext): Promise<void> {
  const name = 'Rosa Bell';
  const { userId } = await callAt(now, owner, 'createInvite', { name, email: getDemoEmail(name) });
  const date = addDays(getLocalDate(now, TIMEZONE), 3);
  for (const staffUserId of [null, userId]) {
    await callAt(now, owner, 'createShifts', {
      idempotencyKey: randomUUID(),
      siteId: DEMO_SITES[1].siteId,
      staffUserId,
      isOffered: staffUserId === null,
      localStart: `${date}T14:00`,
      localEnd: `${date}T22:00`,
    });
  }
}

async function approveEarlierWeeks({ owner, now }: SeedContext): Promise<void> {
  const { timesheetLines } = getAgencyCollections(devDependencies.firestore, owner.agencyId);
  const weekStart = getWeekStart(getLocalDate(now, TIMEZONE));
  const lines = getDocuments(await timesheetLines.where('workDate', '<', weekStart).get());
  const lineIds = lines
    .filter(({ isOpen, flags }) => !isOpen && flags.length === 0)
    .map(({ id }) => id);
  await callAt(now, owner, 'approveTimesheetLines', { lineIds });
}

/** Creates Harbour Care through the real handlers, with history up to the current time. */
export async function seedDemoAgency(): Promise<void> {
  const context = await seedAgency(Date.now());
  await seedMember(context, { ...ADMIN_LOGIN, role: 'admin' });
  await seedWorkers(context);
  await seedOpenWork(context);
  await runJobsAt(context.now);
  await approveEarlierWeeks(context);
}
