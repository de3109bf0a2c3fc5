import type { Page } from '@playwright/test';

import { testPassword } from '../../test/server/DevServer';

export async function submitSignInForm(page: Page, email: string, password = testPassword): Promise<void> {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
