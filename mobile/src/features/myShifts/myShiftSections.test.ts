import { HOUR_MS } from '@dutymark/domain';
import { buildTestShift, parseTestTime, TEST_NOW, TEST_TIMEZONE } from '@dutymark/domain/testing';

import { groupOwnShifts } from './myShiftSections';

function buildShiftAt(localStart, overrides) {
  const startAt = parseTestTime(localStart);
  return buildTestShift({ id: localStart, startAt, endAt: startAt + 8 * HOUR_MS, ...overrides });
}

const groupShifts = (shifts) => groupOwnShifts(shifts, TEST_TIMEZONE, TEST_NOW);

it('separates the next shift and groups the others by week', () => {
  const shifts = ['12', '13', '17', '18', '25'].map((day) => buildShiftAt(`2027-01-${day}T09:00`));

  expect(groupShifts(shifts)).toMatchObject({
    nextShift: shifts[0],
    weekSections: [
      { title: 'This week', detail: '2 more · 16h' },
      { title: 'Next week', detail: '1 shift · 8h' },
      { title: '25 – 31 January', detail: '1 shift · 8h' },
    ],
  });
});

it('keeps a shift that ended today and omits earlier and cancelled ones', () => {
  const overnightShift = buildShiftAt('2027-01-11T22:00', { status: 'completed' });

  const { closedShifts } = groupShifts([
    buildShiftAt('2027-01-11T09:00', { status: 'completed' }),
    overnightShift,
    buildShiftAt('2027-01-13T09:00', { status: 'cancelled' }),
  ]);

  expect(closedShifts).toEqual([overnightShift]);
});

it('excludes a completed shift from the remaining count and hours', () => {
  const { weekSections } = groupShifts([
    buildShiftAt('2027-01-11T22:00', { status: 'completed' }),
    buildShiftAt('2027-01-12T22:00'),
    buildShiftAt('2027-01-13T22:00'),
  ]);

  expect(weekSections).toMatchObject([{ detail: '1 more · 8h' }]);
});

it('does not select a shift with an absence report as the next shift', () => {
  const reportedShift = buildShiftAt('2027-01-12T09:00', { hasAbsenceReport: true });
  const laterShift = buildShiftAt('2027-01-13T09:00');

  expect(groupShifts([reportedShift, laterShift])).toMatchObject({
    nextShift: laterShift,
    weekSections: [{ items: [reportedShift] }],
  });
});
