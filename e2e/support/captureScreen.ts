import { expect } from '@playwright/test';

import { enlargeText, listClippedTexts } from './largeText';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const RENDER_DELAY_MS = 250;

/** Runs in the page. Describes each control that lacks a role, a label or a 44 pt target. */
function listAccessibilityViolations() {
  const MIN_TARGET_SIZE = 44;
  const controls = document.querySelectorAll(
    '[tabindex="0"]:not([role="presentation"]), button, input, textarea, [role="radio"], [role="switch"], [role="tab"], [role="checkbox"]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const label = control.getAttribute('aria-label') ?? control.textContent;
      const { offsetWidth, offsetHeight } = control;
      return [
        !control.matches('button, input, textarea, [role]') && `"${label}" has no role`,
        label === '' && `${control.outerHTML.slice(0, 80)} has no label`,
        Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE &&
          `"${label}" is ${offsetWidth}×${offsetHeight}`,
      ].filter(Boolean);
    });
}

/**
 * Checks the accessibility of the current screen and saves it in light and dark as
 * `screenshots/<variant>/<name>.png`. `hasSmallVariant` adds one at 200% text and one at 320×568.
 */
export async function captureScreen({ page }, name, { hasSmallVariant = false } = {}) {
  async function saveVariant(variant) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  }

  await saveVariant('light');
  expect
    .soft(await page.evaluate(listAccessibilityViolations), `accessibility of ${name}`)
    .toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveVariant('dark');
  await page.emulateMedia({ colorScheme: 'light' });

  const restoreText = await page.evaluateHandle(enlargeText);
  if (hasSmallVariant) {
    await saveVariant('large-text');
  }
  expect.soft(await page.evaluate(listClippedTexts), `200% text of ${name}`).toEqual([]);
  await restoreText.evaluate((restore) => restore());

  if (hasSmallVariant) {
    const viewport = page.viewportSize();
    await page.setViewportSize(SMALL_VIEWPORT);
    await saveVariant('small');
    await page.setViewportSize(viewport);
  }
}
