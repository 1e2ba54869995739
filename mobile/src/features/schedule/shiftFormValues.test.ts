import { buildTestShift, parseTestTime, TEST_NOW, TEST_TIMEZONE } from '@dutymark/domain/testing';

import {
  buildFormValues,
  buildShiftUpdate,
  createShiftFormSchema,
  getDefaultInterval,
  getFormLocalInterval,
} from './shiftFormValues';

const shift = buildTestShift({ instructions: 'Use the side gate' });
const schema = createShiftFormSchema(TEST_TIMEZONE, () => TEST_NOW);

function parseForm(overrides) {
  return schema.safeParse({ ...buildFormValues(shift, TEST_TIMEZONE), ...overrides });
}

it.each([
  '2027-01-12T09:01',
  '2027-01-13T00:00',
  '2027-01-13T09:00',
  '2027-01-13T09:01',
  '2027-01-14T09:00',
])('preserves the end %s of a shift that starts on 12 January at 09:00', (localEnd) => {
  const values = buildFormValues({ ...shift, endAt: parseTestTime(localEnd) }, TEST_TIMEZONE);

  expect(getFormLocalInterval(values)).toEqual({ localStart: '2027-01-12T09:00', localEnd });
});

it.each([
  ['', 0],
  [' 30 ', 30],
  ['45 mins', 45],
])('parses the break "%s" as %i minutes', (unpaidBreakMin, expected) => {
  expect(parseForm({ unpaidBreakMin }).data.unpaidBreakMin).toBe(expected);
});

it.each(['0.5', '1h', '-30', '510'])('rejects the break "%s" on its field', (unpaidBreakMin) => {
  expect(parseForm({ unpaidBreakMin }).error.issues).toMatchObject([{ path: ['unpaidBreakMin'] }]);
});

it('sends only the changed fields of an edit', () => {
  expect(buildShiftUpdate(shift, parseForm({ instructions: '' }).data, TEST_TIMEZONE)).toEqual({
    shiftId: shift.id,
    siteId: null,
    assignment: null,
    times: null,
    instructions: '',
    unpaidBreakMin: null,
  });
});

it.each([
  ['2027-01-12T06:00', '2027-01-12T09:00'],
  ['2027-01-12T18:20', '2027-01-12T18:30'],
  ['2027-01-13T18:20', '2027-01-12T09:00'],
])('at %s, starts a new shift for 12 January at %s', (now, expected) => {
  const { startAt } = getDefaultInterval('2027-01-12', TEST_TIMEZONE, parseTestTime(now));

  expect(startAt).toBe(parseTestTime(expected));
});
