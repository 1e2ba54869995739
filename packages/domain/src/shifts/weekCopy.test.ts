import fc from 'fast-check';

import {
  buildTestMembership,
  buildTestShift,
  buildTestSite,
  parseTestTime,
  TEST_NOW,
  TEST_TIMEZONE,
  UNASSIGNED_FIELDS,
} from '../testing';
import { hasOverlap, HOUR_MS } from '../time';
import { isAssigned } from './shift';
import { planWeekCopy } from './weekCopy';

const TARGET_INTERVAL = {
  startAt: parseTestTime('2027-01-19T09:00'),
  endAt: parseTestTime('2027-01-19T17:30'),
};

function planCopy(overrides) {
  return planWeekCopy({
    sourceWeekStart: '2027-01-11',
    targetWeekStart: '2027-01-18',
    sourceShifts: [buildTestShift()],
    existingShifts: [],
    members: [buildTestMembership()],
    sites: [buildTestSite()],
    getCopyId: ({ id }) => `copy-${id}`,
    timezone: TEST_TIMEZONE,
    now: TEST_NOW,
    ...overrides,
  });
}

function buildTargetShift(overrides) {
  return buildTestShift({ id: 'target-1', ...TARGET_INTERVAL, ...overrides });
}

it('copies the schedule of a completed shift without its outcome', () => {
  const details = { instructions: 'Use the side gate', unpaidBreakMin: 30 };
  const source = buildTestShift({ ...details, status: 'completed', clockInAt: 1, flags: ['late'] });

  expect(planCopy({ sourceShifts: [source] }).copies[0].copy).toEqual(
    buildTargetShift({
      ...details,
      id: 'copy-shift-1',
      recurrenceKey: 'shift-1',
      assignedAt: TEST_NOW,
    }),
  );
});

it('keeps the wall times across a DST transition', () => {
  const { copies } = planCopy({ targetWeekStart: '2027-03-29' });

  expect(copies[0].copy.startAt).toBe(Date.parse('2027-03-30T08:00Z'));
});

it('ignores a cancelled source', () => {
  expect(planCopy({ sourceShifts: [buildTestShift({ status: 'cancelled' })] })).toEqual({
    copies: [],
    skipReasons: [],
  });
});

it.each([
  ['the same site, worker and times', { existingShifts: [buildTargetShift()] }, 'duplicate'],
  [
    'a cancelled occurrence of its series',
    {
      sourceShifts: [buildTestShift({ seriesId: 'series-1' })],
      existingShifts: [buildTargetShift({ seriesId: 'series-1', status: 'cancelled' })],
    },
    'duplicate',
  ],
  ['an archived site', { sites: [buildTestSite({ archived: true })] }, 'site_archived'],
  ['a start in the past', { now: TARGET_INTERVAL.startAt + 1 }, 'already_started'],
  [
    'times that a DST gap reverses',
    {
      targetWeekStart: '2027-03-22',
      sourceShifts: [
        buildTestShift({
          startAt: parseTestTime('2027-01-17T01:30'),
          endAt: parseTestTime('2027-01-17T02:15'),
        }),
      ],
    },
    'invalid_times',
  ],
])('skips a shift for %s', (_, overrides, reason) => {
  expect(planCopy(overrides)).toEqual({ copies: [], skipReasons: [reason] });
});

it.each([
  ['overlap', { existingShifts: [buildTargetShift({ siteId: 'site-2' })] }],
  ['not_schedulable', { members: [buildTestMembership({ status: 'deactivated' })] }],
])('leaves the copy unassigned for the conflict %s', (conflictReason, overrides) => {
  expect(planCopy(overrides).copies).toMatchObject([{ conflictReason, copy: UNASSIGNED_FIELDS }]);
});

it('matches identical unassigned shifts one to one', () => {
  const sourceShifts = ['a', 'b', 'c'].map((id) => buildTestShift({ ...UNASSIGNED_FIELDS, id }));

  const plan = planCopy({ sourceShifts, existingShifts: [buildTargetShift(UNASSIGNED_FIELDS)] });

  expect(plan.copies).toHaveLength(2);
});

describe('for generated weeks', () => {
  function generateShifts(weekStart) {
    const fields = fc.record({
      slotIndex: fc.nat(5),
      staffUserId: fc.constantFrom('worker-1', 'deactivated-worker', null),
      status: fc.constantFrom('scheduled', 'scheduled', 'cancelled'),
    });
    return fc.array(fields).map((rows) =>
      rows.map(({ slotIndex, ...overrides }, index) => {
        const startAt = parseTestTime(`${weekStart}T00:00`) + slotIndex * 4 * HOUR_MS;
        const id = `${weekStart}-${index}`;
        return buildTestShift({ ...overrides, id, startAt, endAt: startAt + 8 * HOUR_MS });
      }),
    );
  }

  function assertProperty(predicate) {
    const weeks = fc.record({
      sourceShifts: generateShifts('2027-01-11'),
      existingShifts: generateShifts('2027-01-18'),
    });
    const property = fc.property(weeks, (input) => {
      predicate(
        input,
        planCopy(input).copies.map(({ copy }) => copy),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  }

  it('adds nothing on a second copy', () => {
    assertProperty(({ sourceShifts, existingShifts }, copies) => {
      const secondPlan = planCopy({ sourceShifts, existingShifts: [...existingShifts, ...copies] });

      expect(secondPlan.copies).toEqual([]);
    });
  });

  it('never assigns an overlapping copy', () => {
    assertProperty(({ existingShifts }, copies) => {
      const workerShifts = [...existingShifts, ...copies].filter(
        ({ staffUserId, status }) => staffUserId === 'worker-1' && status !== 'cancelled',
      );
      for (const copy of copies.filter(isAssigned)) {
        expect(workerShifts.filter((shift) => hasOverlap(shift, copy))).toEqual([copy]);
      }
    });
  });
});
