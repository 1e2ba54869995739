import { reconcileListener } from './reconcileListener';

jest.useFakeTimers();

let localSum;
let resubscribe;
beforeEach(() => {
  localSum = 10;
  resubscribe = jest.fn();
});

async function runReconciliation(fetchServerSum) {
  const [outcome] = await Promise.allSettled([
    reconcileListener({ getLocalSum: () => localSum, fetchServerSum, resubscribe }),
    jest.runAllTimersAsync(),
  ]);
  return { status: outcome.status, resubscribeCount: resubscribe.mock.calls.length };
}

it('keeps a listener whose sum equals the server’s', async () => {
  expect(await runReconciliation(async () => 10)).toEqual({
    status: 'fulfilled',
    resubscribeCount: 0,
  });
});

it('keeps a listener that delivers the change after the response', async () => {
  setTimeout(() => (localSum = 11), 2000);

  expect(await runReconciliation(async () => 11)).toEqual({
    status: 'fulfilled',
    resubscribeCount: 0,
  });
});

it('keeps a listener that is ahead of the response', async () => {
  async function fetchOutdatedSum() {
    localSum = 12;
    return 11;
  }

  expect(await runReconciliation(fetchOutdatedSum)).toEqual({
    status: 'fulfilled',
    resubscribeCount: 0,
  });
});

it('replaces a listener that missed a change', async () => {
  resubscribe.mockImplementation(() => (localSum = 11));

  expect(await runReconciliation(async () => 11)).toEqual({
    status: 'fulfilled',
    resubscribeCount: 1,
  });
});

it('rejects when the replacement also misses the change', async () => {
  expect(await runReconciliation(async () => 11)).toEqual({
    status: 'rejected',
    resubscribeCount: 1,
  });
});

it('rejects and keeps the listener when the request fails', async () => {
  const failRequest = () => Promise.reject(new Error('Network failure.'));

  expect(await runReconciliation(failRequest)).toEqual({ status: 'rejected', resubscribeCount: 0 });
});
