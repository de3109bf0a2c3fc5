import type { Page } from '@playwright/test';

import { openFloorPlan } from './mapSteps';
import { waitForLayout } from './waitForLayout';

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Opens the Space sheet of `spaceName` from the Map's list view, on Floor 2. */
export async function openSpaceSheet(page: Page, spaceName: string): Promise<void> {
  await openFloorPlan(page, 'Floor 2');
  await clickButton(page, 'Show as list');
  await clickButton(page, new RegExp(`^${spaceName}, `));
}

/** Waits for the sheet to open, because `fill` would scroll the whole page to a field that is off screen. */
export async function fillSheetField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label).waitFor();
  await waitForLayout(page);
  await page.getByLabel(label).fill(text);
}

/** Sets the time field `label` to `time` (HH:mm) through the fake picker. */
export async function pickTime(page: Page, label: string, time: string): Promise<void> {
  await clickButton(page, new RegExp(`^${label}, `));
  await fillSheetField(page, 'HH:mm', time);
  await clickButton(page, 'Done');
  await page.getByLabel('HH:mm').waitFor({ state: 'detached' });
}
