import { range } from 'es-toolkit';

import { buildTestShift, parseTestTime, TEST_TIMEZONE, UNASSIGNED_FIELDS } from '../testing';
import { DAY_MS } from '../time';
import {
  buildShiftChangeMessages,
  buildShiftOfferMessage,
  listUrgentUserIds,
} from './shiftMessages';

const SUMMARY = 'Tue 12 Jan, 09:00 – 17:30 at Oak House';
const shift = buildTestShift();
const postponement = {
  previous: shift,
  current: buildTestShift({
    startAt: parseTestTime('2027-01-29T22:00'),
    endAt: parseTestTime('2027-01-30T06:00'),
  }),
};

function buildCreation(dayOffset, overrides = {}) {
  const startAt = shift.startAt + dayOffset * DAY_MS;
  const endAt = shift.endAt + dayOffset * DAY_MS;
  return { previous: null, current: buildTestShift({ startAt, endAt, ...overrides }) };
}

const buildMessages = (...changes) => buildShiftChangeMessages(changes, TEST_TIMEZONE);

it('links a reassigned shift only for its new assignee', () => {
  const current = buildTestShift({ staffUserId: 'worker-2' });

  expect(buildMessages({ previous: shift, current })).toMatchObject([
    { toUserId: 'worker-1', title: 'Shift removed', body: SUMMARY, shiftId: null },
    { toUserId: 'worker-2', title: 'New shift', body: SUMMARY, shiftId: shift.id },
  ]);
});

it('gives both times of a postponed shift, and the earlier as earliestStartAt', () => {
  expect(buildMessages(postponement)).toMatchObject([
    {
      body: 'Fri 29 Jan, 22:00 – 06:00 Sat at Oak House\n(was Tue 12 Jan, 09:00 – 17:30)',
      earliestStartAt: shift.startAt,
    },
  ]);
});

it('names only the replaced site when the times are unchanged', () => {
  const previous = buildTestShift({ siteName: 'Elm Lodge' });

  expect(buildMessages({ previous, current: shift })[0].body).toBe(
    `${SUMMARY}\n(was at Elm Lodge)`,
  );
});

it('names changed instructions and a changed break', () => {
  const current = buildTestShift({ instructions: 'Use the side gate', unpaidBreakMin: 30 });

  expect(buildMessages({ previous: shift, current })[0].body).toBe(
    `${SUMMARY}\n(instructions updated; unpaid break now 30 min)`,
  );
});

it('describes a series once and truncates its dates', () => {
  const changes = range(60).map((dayOffset) => buildCreation(dayOffset));

  expect(buildMessages(...changes)).toMatchObject([
    {
      title: '60 new shifts',
      body: '09:00 – 17:30 at Oak House\nTue 12 Jan, Wed 13 Jan, Thu 14 Jan, Fri 15 Jan, Sat 16 Jan, and 55 more',
    },
  ]);
});

it('lists shifts at different sites on separate lines, in time order', () => {
  const changes = [buildCreation(1, { siteName: 'Elm Lodge' }), buildCreation(0)];

  expect(buildMessages(...changes)[0].body).toBe(
    `${SUMMARY}\nWed 13 Jan, 09:00 – 17:30 at Elm Lodge`,
  );
});

it('labels each line of mixed effects', () => {
  expect(buildMessages(postponement, { previous: null, current: shift })).toMatchObject([
    { title: 'Your shifts changed', body: expect.stringMatching(/^Changed: .*\nNew: /s) },
  ]);
});

it('does not repeat the offer when an offered shift is edited', () => {
  const previous = buildTestShift({ ...UNASSIGNED_FIELDS, isOffered: true });
  const change = { previous, current: { ...previous, unpaidBreakMin: 30 } };

  expect(buildShiftOfferMessage([change], TEST_TIMEZONE)).toBeNull();
});

it.each([
  [DAY_MS, ['worker-1']],
  [DAY_MS + 1, []],
])('lists urgent workers %i ms before the previous start', (leadTimeMs, expected) => {
  expect(listUrgentUserIds([postponement], TEST_TIMEZONE, shift.startAt - leadTimeMs)).toEqual(
    expected,
  );
});
