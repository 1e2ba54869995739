import { sendCallAsUser } from './sendCallAsUser';

it.each([null, { uid: 'worker-2' }])(
  'does not send when Auth starts with user %j',
  async (user) => {
    const auth = {
      currentUser: { uid: 'worker-1' },
      authStateReady: async () => void (auth.currentUser = user),
    };

    await expect(
      sendCallAsUser({ auth }, 'worker-1', { name: 'addNote', request: {} }),
    ).rejects.toMatchObject({ details: { reason: 'unauthenticated' } });
  },
);
