import { GrpcStatus } from 'firebase-admin/firestore';

import { createTestBackend } from '../testing/createTestBackend';
import { commitTransaction } from './commitTransaction';

function commitAfterFailure(message) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  const body = jest.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
  return commitTransaction(createTestBackend().dependencies.firestore, body);
}

it('retries a transaction that was closed during a query', async () => {
  await expect(
    commitAfterFailure('3 INVALID_ARGUMENT: Transaction is invalid or closed.'),
  ).resolves.toBe('committed');
});

it('does not retry another invalid argument', async () => {
  await expect(commitAfterFailure('Document is too large.')).rejects.toThrow('too large');
});
