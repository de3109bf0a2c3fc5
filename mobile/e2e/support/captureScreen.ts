import type { Locator, Page } from '@playwright/test';
import path from 'node:path';

import { phoneViewport, smallPhoneViewport } from './viewports';
import { waitForLayout } from './waitForLayout';

const outputDirectory = path.resolve(__dirname, '../../screenshots');

const variants = {
  light: { colorScheme: 'light', locale: 'en-GB', viewport: phoneViewport },
  dark: { colorScheme: 'dark', locale: 'en-GB', viewport: phoneViewport },
  german: { colorScheme: 'light', locale: 'de-DE', viewport: smallPhoneViewport },
} as const;

async function applyVariant(page: Page, name: keyof typeof variants): Promise<void> {
  const { colorScheme, locale, viewport } = variants[name];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((language) => {
    Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, locale);
  await waitForLayout(page);
}

/** Playwright and the browser's focus handling also scroll views that clip their content, which a phone never does. */
async function resetClippedScrollOffsets(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of Array.from(document.querySelectorAll('div'))) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
}

/**
 * Writes `screenshots/NAME.VARIANT.png` for each variant, and leaves the page light and in English.
 * `prepareVariant` runs before each picture, for what a change of size or language undoes.
 */
export async function captureScreen(
  page: Page,
  name: string,
  prepareVariant?: () => Promise<void>,
): Promise<void> {
  for (const variant of ['light', 'dark', 'german'] as const) {
    await applyVariant(page, variant);
    if (prepareVariant) {
      await prepareVariant();
      await waitForLayout(page);
    }
    await resetClippedScrollOffsets(page);
    await page.screenshot({ path: path.join(outputDirectory, `${name}.${variant}.png`) });
  }
  await applyVariant(page, 'light');
}

export function scrollToCenter(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
