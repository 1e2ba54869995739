import { buildTestShift, TEST_NOW, UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { buildScheduleSections, needsAssignee } from './scheduleSections';

it('orders the sections and totals each site’s assigned shifts', () => {
  const sections = buildScheduleSections([
    buildTestShift({ status: 'cancelled' }),
    buildTestShift(),
    buildTestShift({ staffUserId: 'worker-2' }),
    buildTestShift({ siteId: 'site-2', siteName: 'Elm Lodge' }),
    buildTestShift(UNASSIGNED_FIELDS),
  ]);

  expect(sections).toMatchObject([
    { title: 'Unassigned · 1' },
    { title: 'Elm Lodge', detail: '8h 30m' },
    { title: 'Oak House', detail: '17h' },
    { title: 'Cancelled · 1' },
  ]);
});

it.each([
  ['assigned', {}, false],
  ['unassigned', UNASSIGNED_FIELDS, true],
  ['unassigned and ended', { ...UNASSIGNED_FIELDS, endAt: TEST_NOW }, false],
  ['reported as an absence', { hasAbsenceReport: true }, true],
  ['clocked in after an absence report', { hasAbsenceReport: true, status: 'clocked_in' }, false],
])('evaluates needsAssignee for a shift that is %s', (_, overrides, expected) => {
  expect(needsAssignee(buildTestShift(overrides), TEST_NOW)).toBe(expected);
});
