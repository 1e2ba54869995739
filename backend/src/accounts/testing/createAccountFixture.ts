import { parseLink } from '@dutymark/domain';

import { createTestAgency } from '../../testing/createTestAgency';

export const EMAIL = 'sam.lee@example.com';
export const PASSWORD = 'first-password';

/** Extends `createTestAgency` with invites, accounts and sign-in links for `EMAIL`. */
export async function createAccountFixture() {
  const fixture = await createTestAgency();
  const { auth } = fixture.dependencies;

  async function createInvite(agencyFixture = fixture, email = EMAIL) {
    const { userId, inviteUrl } = await agencyFixture.callAs(agencyFixture.owner, 'createInvite', {
      email,
      name: 'Sam Lee',
    });
    return { userId, token: parseLink(inviteUrl).token };
  }

  return {
    ...fixture,
    auth,
    createInvite,
    createOtherAgency: () => createTestAgency({ name: 'Northgate Security' }, fixture.backend),
    /** Accepts an invite with `PASSWORD` and returns the new member as a caller. */
    async createAccount() {
      const { userId, token } = await createInvite();
      await fixture.call('acceptInvite', { token, password: PASSWORD });
      return { userId };
    },
    async requestSignInToken(overrides = {}) {
      await fixture.call('requestSignInLink', { email: EMAIL, ...overrides });
      return parseLink(fixture.emails.at(-1).text).token;
    },
    readUser: async (userId) => (await fixture.rootCollections.users.doc(userId).get()).data(),
    /** The Auth emulator's hash ends with the plain password. */
    async readPassword() {
      const { passwordHash } = await auth.getUserByEmail(EMAIL);
      return passwordHash.split('password=').at(-1);
    },
  };
}
