import { randomInt, randomUUID } from 'node:crypto';

import { getDurationMin, HOUR_MS, MINUTE_MS, type Coordinates, type Shift } from '@dutymark/domain';

import { moveNorth } from '../fakes/phone/moveNorth';
import type { ShiftOutcome } from './demoData';
import { callAt, type Actor } from './seedClient';

interface Simulation {
  worker: Actor;
  shift: Shift;
  site: Coordinates;
  /** No action later than this instant is simulated. */
  now: number;
}

const DEVICE = {
  deviceId: 'demo-device',
  deviceModel: 'Pixel 8',
  osVersion: 'Android 15',
  appVersion: '1.0.0',
};

function buildClockRequest({ shift, site }: Simulation, deviceTime: number, distanceM: number) {
  const location = { ...moveNorth(site, distanceM), accuracyM: randomInt(5, 20), isMocked: false };
  return { shiftId: shift.id, deviceTime, location, device: DEVICE };
}

async function simulateWork(simulation: Simulation, { delayMin = 0, clockOutDistanceM = 70 } = {}) {
  const { worker, shift, now } = simulation;
  const clockInAt = shift.startAt + delayMin * MINUTE_MS - randomInt(6 * MINUTE_MS);
  const noteAt = shift.startAt + HOUR_MS;
  const clockOutAt = shift.endAt + randomInt(6 * MINUTE_MS);

  if (clockInAt < now) {
    await callAt(
      clockInAt,
      worker,
      'clockIn',
      buildClockRequest(simulation, clockInAt, -randomInt(60, 120)),
    );
  }
  if (noteAt < now) {
    await callAt(noteAt, worker, 'addNote', {
      shiftId: shift.id,
      clientId: randomUUID(),
      deviceTime: noteAt,
      text: 'Handover done. All residents checked.',
    });
  }
  if (clockOutAt < now) {
    await callAt(
      clockOutAt,
      worker,
      'clockOut',
      buildClockRequest(simulation, clockOutAt, clockOutDistanceM),
    );
  }
}

async function simulateAttendanceReport({ worker, shift, site, now }: Simulation) {
  await callAt(shift.startAt, worker, 'createAttendanceReport', {
    shiftId: shift.id,
    clientId: randomUUID(),
    deviceTime: shift.startAt,
    type: 'in',
    cause: 'low_accuracy',
    location: { ...moveNorth(site, 40), accuracyM: 240, isMocked: false },
  });
  if (shift.endAt < now) {
    await callAt(shift.endAt, worker, 'createTimeRequest', {
      idempotencyKey: randomUUID(),
      shiftId: shift.id,
      claimedMin: getDurationMin(shift),
      reason: 'No GPS signal inside the building. The nurse in charge can confirm.',
    });
  }
}

const SIMULATORS: Record<ShiftOutcome, (simulation: Simulation) => Promise<unknown>> = {
  on_time: (simulation) => simulateWork(simulation),
  late: (simulation) => simulateWork(simulation, { delayMin: 22 }),
  off_site_clock_out: (simulation) => simulateWork(simulation, { clockOutDistanceM: 302 }),
  no_clock_in: () => Promise.resolve(),
  attendance_report: simulateAttendanceReport,
  absence_report: ({ worker, shift, now }) =>
    callAt(now, worker, 'reportAbsence', { shiftId: shift.id, reason: 'I have a fever. Sorry.' }),
};

export function simulateShift(outcome: ShiftOutcome, simulation: Simulation): Promise<unknown> {
  return SIMULATORS[outcome](simulation);
}
