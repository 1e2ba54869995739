import { buildTestMembership, buildTestShift, parseTestTime, TEST_TIMEZONE } from '../testing';
import { getAvailabilityRanges, listStaffAvailability } from './staffAvailability';

const members = ['worker-1', 'worker-2'].map((userId) => buildTestMembership({ userId }));

function buildInterval(localStart, localEnd) {
  return { startAt: parseTestTime(localStart), endAt: parseTestTime(localEnd) };
}

const monday = buildInterval('2027-01-11T05:00', '2027-01-11T13:00');

it('lists a worker last whose shift from the previous week overlaps', () => {
  const sundayShift = buildTestShift(buildInterval('2027-01-10T22:00', '2027-01-11T06:00'));

  expect(
    listStaffAvailability(monday, members, [sundayShift, buildTestShift()], TEST_TIMEZONE),
  ).toEqual([
    { member: members[1], weekMin: 0, overlappingShift: undefined },
    { member: members[0], weekMin: 510, overlappingShift: sundayShift },
  ]);
});

it('ignores cancelled shifts and the candidate itself when it looks for an overlap', () => {
  const shift = buildTestShift();
  const shifts = [shift, buildTestShift({ id: 'shift-2', status: 'cancelled' })];

  expect(listStaffAvailability(shift, members, shifts, TEST_TIMEZONE)[0]).toEqual({
    member: members[0],
    weekMin: 510,
    overlappingShift: undefined,
  });
});

it.each([{ role: 'admin' }, { status: 'deactivated' }])('omits a member with %o', (overrides) => {
  expect(
    listStaffAvailability(monday, [buildTestMembership(overrides)], [], TEST_TIMEZONE),
  ).toEqual([]);
});

it.each([
  [monday, { fromDate: '2027-01-09', toDate: '2027-01-10' }],
  [buildInterval('2027-01-13T00:00', '2027-01-15T00:00'), null],
  [
    buildInterval('2027-01-17T22:00', '2027-01-18T06:00'),
    { fromDate: '2027-01-18', toDate: '2027-01-18' },
  ],
])(
  'adds the dates outside the week on which an overlapping shift can start',
  (interval, adjacentRange) => {
    expect(getAvailabilityRanges(interval, TEST_TIMEZONE)).toEqual({
      week: { fromDate: '2027-01-11', toDate: '2027-01-17' },
      adjacentRange,
    });
  },
);
