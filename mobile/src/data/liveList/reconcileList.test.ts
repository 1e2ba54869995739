import { reconcileList } from './reconcileList';

jest.useFakeTimers();

let localSum;
beforeEach(() => {
  localSum = 10;
});

async function runReconciliation(fetchServerSum) {
  const refetchList = jest.fn();
  const [outcome] = await Promise.allSettled([
    reconcileList({ getLocalSum: () => localSum, fetchServerSum, refetchList }),
    jest.runAllTimersAsync(),
  ]);
  return { status: outcome.status, refetchCount: refetchList.mock.calls.length };
}

const KEPT = { status: 'fulfilled', refetchCount: 0 };
const REFETCHED = { status: 'fulfilled', refetchCount: 1 };

it('keeps a list whose sum equals the server’s', async () => {
  expect(await runReconciliation(async () => 10)).toEqual(KEPT);
});

it('keeps a list that receives the write after the response', async () => {
  setTimeout(() => (localSum = 11), 1500);

  expect(await runReconciliation(async () => 11)).toEqual(KEPT);
});

it('keeps a list that receives a write during every request', async () => {
  expect(await runReconciliation(async () => localSum++)).toEqual(KEPT);
});

it('refetches a list that missed a write', async () => {
  expect(await runReconciliation(async () => 11)).toEqual(REFETCHED);
});

it('refetches a list that missed writes and keeps receiving others', async () => {
  expect(await runReconciliation(async () => ++localSum + 2)).toEqual(REFETCHED);
});

it('rejects and keeps the list when the request fails', async () => {
  const failRequest = () => Promise.reject(new Error('Network failure.'));

  expect(await runReconciliation(failRequest)).toEqual({ status: 'rejected', refetchCount: 0 });
});
