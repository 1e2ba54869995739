import { expect } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/seed/testLogins';

/** Queries match visible elements only. A string name matches exactly; use a RegExp for a part. */
function createLocators(page) {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  return {
    getByRole,
    getButton: (name) => getByRole('button', name),
    getField: (label) =>
      page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible')),
    getText: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':visible:not([aria-hidden="true"] *)')),
  };
}

function createGestures(page) {
  const { getByRole, getButton, getField } = createLocators(page);
  const openPicker = (label) => getButton(new RegExp(`^${label}: `)).click();

  async function closePicker(label) {
    await getByRole('dialog', label).getByRole('button', { name: 'Done' }).click();
    await expect(getByRole('dialog', label)).toBeHidden();
  }

  return {
    pressButton: (name) => getButton(name).click(),
    openTab: (name) => getByRole('tab', new RegExp(`^${name}`)).click(),
    fillField: (label, text) => getField(label).fill(text),
    /** Presses a button of the confirmation dialog. */
    answerDialog: (name) =>
      page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click(),
    async pickOption(label, optionLabel) {
      await openPicker(label);
      await getByRole('dialog', label).getByRole('radio', { name: optionLabel }).click();
      await expect(getByRole('dialog', label)).toBeHidden();
    },
    /** `date` is `YYYY-MM-DD` in the month that the field currently shows. */
    async pickDate(label, date) {
      await openPicker(label);
      await getButton(date).click();
      await closePicker(label);
    },
    /** `time` is `HH:mm` with a multiple of 5 minutes. */
    async pickTime(label, time) {
      const [hour, minute] = time.split(':');
      await openPicker(label);
      await getButton(`Hour ${hour}`).click();
      await getButton(`Minute ${minute}`).click();
      await closePicker(label);
    },
  };
}

/** Starts the app in a new browser context; `phoneState` overrides the fake phone's defaults. */
export async function createPhone(browser, phoneState) {
  const page = await (await browser.newContext()).newPage();
  const uncaughtErrors = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
  await page.addInitScript((state) => {
    sessionStorage.devPhoneState ??= JSON.stringify(state);
  }, phoneState);
  const waitForStart = () => page.waitForFunction(() => window.devPhone);
  await page.goto('/');
  await waitForStart();

  const setVisibility = (visibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);

  return {
    page,
    uncaughtErrors,
    ...createLocators(page),
    ...createGestures(page),
    signIn: ({ email, password = TEST_PASSWORD }) =>
      page.evaluate((login) => window.devPhone.signIn(...login), [email, password]),
    getState: () => page.evaluate(() => window.devPhone.store.getState()),
    setState: (state) => page.evaluate((changes) => window.devPhone.store.setState(changes), state),
    moveToBackground: () => setVisibility('hidden'),
    async returnToForeground() {
      await setVisibility('hidden');
      await setVisibility('visible');
    },
    /** The emulator keeps evaluating the listeners of a page that closes without ending them. */
    async close() {
      const termination = page.waitForResponse(/TYPE=terminate/, { timeout: 500 });
      const disconnection = page.evaluate(() =>
        window.devPhone?.store.setState({ isOnline: false }),
      );
      // A phone with no listener sends no such request.
      await Promise.allSettled([termination, disconnection]);
      await page.context().close();
    },
    /** Stops and starts the app. Storage and the phone's state persist. */
    async restartApp() {
      await page.reload();
      await waitForStart();
    },
  };
}
