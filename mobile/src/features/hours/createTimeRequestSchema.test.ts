import { buildTestShift, parseTestTime, TEST_TIMEZONE } from '@dutymark/domain/testing';

import { createTimeRequestSchema } from './createTimeRequestSchema';

const schema = createTimeRequestSchema({
  shift: buildTestShift(),
  timezone: TEST_TIMEZONE,
  payableMin: 480,
  now: parseTestTime('2027-01-12T19:00'),
});

function parseValues(endTime, breakMin) {
  const times = { startTime: '09:00', endTime, startDate: null, endDate: null };
  return schema.safeParse({ times, breakMin, reason: 'No break' });
}

it.each([
  ['17:30', '', 510],
  ['19:00', ' 30', 570],
])('claims 09:00 to %s with break %j as %d minutes', (endTime, breakMin, claimedMin) => {
  expect(parseValues(endTime, breakMin).data).toMatchObject({ claimedMin });
});

it.each([
  ['09:00', '0', 'times', 'Choose a finish after the start.'],
  ['19:05', '0', 'times', 'That finish time hasn’t happened yet.'],
  ['17:30', '30', 'times', 'This shift already pays 8h. Change a time or the break.'],
  ['10:00', '61', 'breakMin', 'The break is longer than the time you worked.'],
  ['17:30', '0.5', 'breakMin', 'Use digits only, with no sign or decimal point.'],
])('rejects 09:00 to %s with break %j on field %s', (endTime, breakMin, field, message) => {
  expect(parseValues(endTime, breakMin).error.issues).toMatchObject([{ path: [field], message }]);
});
