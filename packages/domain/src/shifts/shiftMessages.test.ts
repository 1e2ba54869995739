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

const buildMessages = (...changes) => buildShiftChangeMessages(changes, TEST_TIMEZONE);

it('links a reassigned shift only for its new assignee', () => {
  const current = buildTestShift({ staffUserId: 'worker-2' });

  expect(buildMessages({ previous: shift, current })).toMatchObject([
    { toUserId: 'worker-1', body: `No longer yours: ${SUMMARY}`, shiftId: null },
    { toUserId: 'worker-2', body: `New: ${SUMMARY}`, shiftId: shift.id },
  ]);
});

it('gives both times of a postponed shift, and the earlier as earliestStartAt', () => {
  expect(buildMessages(postponement)).toMatchObject([
    {
      body: `Changed: Fri 29 Jan, 22:00 – 06:00 Sat at Oak House (was ${SUMMARY})`,
      earliestStartAt: shift.startAt,
    },
  ]);
});

it('names changed instructions and a changed break', () => {
  const current = buildTestShift({ instructions: 'Use the side gate', unpaidBreakMin: 30 });

  expect(buildMessages({ previous: shift, current })[0].body).toBe(
    `Changed: ${SUMMARY} (instructions updated; unpaid break now 30 min)`,
  );
});

it('truncates a long list in one message', () => {
  expect(buildMessages(...Array(60).fill({ previous: null, current: shift }))).toMatchObject([
    { title: '60 new shifts', body: expect.stringMatching(/\nand 53 more shifts$/) },
  ]);
});

it('uses a general title for mixed effects', () => {
  expect(buildMessages(postponement, { previous: null, current: shift })).toMatchObject([
    { title: 'Your shifts changed' },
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
