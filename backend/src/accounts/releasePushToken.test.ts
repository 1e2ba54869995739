import { createAccountFixture } from './testing/createAccountFixture';

it.each([
  { pushToken: 'first-phone', expectedToken: null },
  { pushToken: 'second-phone', expectedToken: 'first-phone' },
])(
  'leaves $expectedToken stored after releasing $pushToken',
  async ({ pushToken, expectedToken }) => {
    const fixture = await createAccountFixture();
    const { userId } = await fixture.seedMember({ pushToken: 'first-phone' });

    await fixture.call('releasePushToken', { userId, pushToken });

    expect(await fixture.readUser(userId)).toMatchObject({ pushToken: expectedToken });
  },
);

it('succeeds for a deleted user', async () => {
  const fixture = await createAccountFixture();
  const request = { userId: 'deleted', pushToken: 'first-phone' };

  expect(await fixture.call('releasePushToken', request)).toEqual({});
});
