import { createTestAgency } from '../testing/createTestAgency';

it('renames the agency on every membership and ignores other fields', async () => {
  const fixture = await createTestAgency();
  const name = 'Harbour Home Care';

  await fixture.callAs(fixture.owner, 'updateAgency', { name, timezone: 'UTC', seatLimit: 999 });

  expect(await fixture.readAgency()).toEqual({ ...fixture.agency, name });
  expect(await fixture.readCollection('memberships')).toMatchObject([
    { agencyName: name },
    { agencyName: name },
  ]);
});
