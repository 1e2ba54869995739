import { createPayrollFixture } from '../testing/createPayrollFixture';

let fixture;
let expectedRevisions;
beforeEach(async () => {
  fixture = await createPayrollFixture();
  expectedRevisions = { [fixture.shiftId]: 1 };
});

it('records the approver', async () => {
  await expect(fixture.approveLines()).resolves.toEqual({ changedLineIds: [] });

  expect(await fixture.readLine()).toMatchObject({
    status: 'approved',
    approvedBy: fixture.owner.userId,
  });
});

it('applies concurrent repeats once and reports no changed line', async () => {
  const results = await Promise.all([1, 2].map(() => fixture.approveLines({ expectedRevisions })));

  expect(results).toEqual([{ changedLineIds: [] }, { changedLineIds: [] }]);
  expect(await fixture.readLine()).toMatchObject({ revision: 2 });
});

it('skips a line that was adjusted after it was loaded and approves the others', async () => {
  const otherLine = await fixture.seedLine();
  await fixture.addAdjustment(30);

  const result = await fixture.approveLines({
    lineIds: [fixture.shiftId, otherLine.id],
    expectedRevisions: { ...expectedRevisions, [otherLine.id]: 1 },
  });

  expect(result).toEqual({ changedLineIds: [fixture.shiftId] });
  expect(await fixture.readLine()).toMatchObject({ status: 'draft' });
  expect(await fixture.readLine(otherLine.id)).toMatchObject({ status: 'approved' });
});

it('skips a line that received a time request after it was loaded', async () => {
  await fixture.requestTime(540);

  await expect(fixture.approveLines({ expectedRevisions })).resolves.toEqual({
    changedLineIds: [fixture.shiftId],
  });
});

it('approves nothing when one line is open', async () => {
  const openLine = await fixture.seedLine({ isOpen: true });
  const lineIds = [fixture.shiftId, openLine.id];

  await expect(fixture.approveLines({ lineIds })).toBeRefused('line_open');
  expect(await fixture.readLine()).toMatchObject({ status: 'draft' });
});

it('refuses an unknown lineId', async () => {
  await expect(fixture.approveLines({ lineIds: ['unknown'] })).toBeRefused('not_found');
});
