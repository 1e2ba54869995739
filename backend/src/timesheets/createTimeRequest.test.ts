import { randomUUID } from 'node:crypto';

import { parseTestTime, TEST_NOW } from '@dutymark/domain/testing';

import { createPayrollFixture } from '../testing/createPayrollFixture';

const claimedTimes = {
  startAt: parseTestTime('2027-01-12T09:00'),
  endAt: parseTestTime('2027-01-12T18:30'),
  breakMin: 30,
};

let fixture;
beforeEach(async () => {
  fixture = await createPayrollFixture();
});

it('stores a pending request and changes no minutes', async () => {
  const { timeRequestId } = await fixture.requestTime(540, { claimedTimes });

  expect(await fixture.readDocument('timeRequests', timeRequestId)).toMatchObject({
    status: 'pending',
    claimedMin: 540,
    claimedTimes,
  });
  expect(await fixture.readLine()).toMatchObject({ verifiedMin: 510, adjustmentMin: 0 });
});

it('alerts the admins', async () => {
  await fixture.requestTime(540);

  expect(await fixture.readCollection('messages')).toMatchObject([
    { toUserId: fixture.owner.userId, topic: 'time_request_alert', title: 'Amara Obi asks for 9h' },
  ]);
});

it('creates the line of a missed shift that the job has not processed', async () => {
  const { id: shiftId } = await fixture.seedShift({ status: 'late' });

  await fixture.requestTime(510, { shiftId });

  expect(await fixture.readDocument('shifts', shiftId)).toMatchObject({ status: 'missed' });
  expect(await fixture.readLine(shiftId)).toMatchObject({ verifiedMin: 0, flags: ['missed'] });
});

it('leaves an approved line unchanged', async () => {
  await fixture.approveLines();
  const approvedLine = await fixture.readLine();

  await fixture.requestTime(540);

  expect(await fixture.readLine()).toEqual(approvedLine);
});

it('returns the first result for a repeated idempotencyKey', async () => {
  const request = { idempotencyKey: randomUUID() };
  const firstResult = await fixture.requestTime(540, request);

  await expect(fixture.requestTime(540, request)).resolves.toEqual(firstResult);
});

it('refuses a second request while one is pending', async () => {
  await fixture.requestTime(540);

  await expect(fixture.requestTime(600)).toBeRefused('request_pending');
});

it('refuses a worker who is not the assignee', async () => {
  const colleague = await fixture.seedMember();

  await expect(fixture.requestTime(540, {}, colleague)).toBeRefused('permission_denied');
});

it.each([
  ['scheduled', 'line_open'],
  ['cancelled', 'shift_cancelled'],
])('refuses a %s shift with %s', async (status, reason) => {
  const { id: shiftId } = await fixture.seedShift({ status });
  fixture.setNow(TEST_NOW);

  await expect(fixture.requestTime(510, { shiftId })).toBeRefused(reason);
});

it('refuses a claimedMin that differs from claimedTimes', async () => {
  await expect(fixture.requestTime(600, { claimedTimes })).toBeRefused('invalid_input', {
    field: 'claimedMin',
  });
});
