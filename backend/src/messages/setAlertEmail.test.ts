import { createJobFixture } from '../testing/createJobFixture';

it.each([
  [false, 0],
  [true, 1],
])(
  'with isEnabled %s, a late shift gives an inbox alert and %i emails',
  async (isEnabled, emailCount) => {
    const fixture = await createJobFixture();
    await fixture.callAs(fixture.owner, 'setAlertEmail', { isEnabled: !isEnabled });

    await fixture.callAs(fixture.owner, 'setAlertEmail', { isEnabled });
    await fixture.runJobsAt('2027-01-12T09:05');

    expect(await fixture.listTopics(fixture.owner)).toEqual(['late_alert']);
    expect(fixture.emails).toHaveLength(emailCount);
  },
);
