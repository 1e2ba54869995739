import { expect } from '@playwright/test';

import { seedAgency } from './agency';

export const INVITEE = { name: 'Sam Lee', email: 'sam.lee@example.com' };
export const NEW_PASSWORD = 'a-new-password';

export function createInvite(agency, { name, email } = INVITEE) {
  return agency.callAs(agency.owner, 'createInvite', { name, email });
}

export function seedOtherAgency(name = 'Northgate Security') {
  return seedAgency({ name }, 'example.org');
}

export async function submitSignIn(phone, email, password) {
  await phone.fillField('Email', email);
  await phone.fillField('Password', password);
  await phone.pressButton('Sign in');
}

export async function fillRegistration(phone, email = INVITEE.email) {
  await phone.pressButton(/^Run an agency/);
  await phone.fillField('Agency name', 'Lee Staffing');
  await phone.fillField('Your name', INVITEE.name);
  await phone.fillField('Email', email);
  await phone.fillField('Password', NEW_PASSWORD);
}

/** Returns the link of the latest sign-in email that the local SMTP server received. */
export async function readSignInUrl(server) {
  async function findUrl() {
    const { emails } = await server.listDeliveries();
    return emails.flatMap(({ text }) => text.match(/\S+\/sign-in\?\S+/) ?? []).at(-1);
  }
  await expect.poll(findUrl).toBeDefined();
  return findUrl();
}

/** The next call of `callableName` reaches the server, but its reply does not reach the phone. */
export function dropNextReply({ page }, callableName) {
  return page.route(
    `**/${callableName}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
