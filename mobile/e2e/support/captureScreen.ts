import type { Page } from '@playwright/test';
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

/** Writes `screenshots/NAME.VARIANT.png` for each variant, and leaves the page light and in English. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const variant of ['light', 'dark', 'german'] as const) {
    await applyVariant(page, variant);
    await page.screenshot({ path: path.join(outputDirectory, `${name}.${variant}.png`) });
  }
  await applyVariant(page, 'light');
}
