import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});

function updateWorker(changes) {
  const { userId, name } = fixture.worker;
  return fixture.callAs(fixture.owner, 'updateMember', { userId, name, ...changes });
}

it('changes only the name, phone and payrollId', async () => {
  const details = { name: 'Amara Eze', phone: '07700 900123', payrollId: '0042' };

  await updateWorker({ ...details, email: 'other@example.com', role: 'admin' });

  expect(await fixture.readDocument('memberships', fixture.worker.id)).toEqual({
    ...fixture.worker,
    ...details,
    writtenAt: expect.any(Number),
  });
});

it.each([
  ['scheduled', 'Amara Eze'],
  ['completed', 'Amara Obi'],
])('gives a %s shift the staffName "%s" after a rename', async (status, staffName) => {
  const shift = await fixture.seedShift({ status });

  await updateWorker({ name: 'Amara Eze' });

  expect(await fixture.readDocument('shifts', shift.id)).toMatchObject({ staffName });
});

it('refuses an invalid phone number', async () => {
  await expect(updateWorker({ phone: 'none' })).toBeRefused('invalid_input', { field: 'phone' });
});
