export async function openMember(phone, name) {
  await phone.openTab('Staff');
  await phone.fillField('Search staff', name);
  await phone.pressButton(new RegExp(`^${name}`));
}

export async function submitInvite(phone, { name, email }) {
  await phone.openTab('Staff');
  await phone.pressButton('Invite');
  await phone.fillField('Name', name);
  await phone.fillField('Email', email);
  await phone.pressButton('Send invite');
}

export async function previewStaffList(phone, text) {
  await phone.openTab('Staff');
  await phone.pressButton('Paste a list');
  await phone.fillField('Staff list', text);
  await phone.pressButton('Preview');
}

export async function openBilling(phone) {
  await phone.openTab('Agency');
  await phone.pressButton(/^Billing/);
}

/** Rewrites the responses of `callableName` to report that no invite email was sent. */
export function simulateEmailFailure(phone, callableName) {
  return phone.page.route(`**/${callableName}`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('"isEmailSent":true', '"isEmailSent":false');
    await route.fulfill({ response, body });
  });
}
