import { expect, type Locator, type Page } from '@playwright/test';

export function getRoom(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}, (?!Unknown)`) });
}

export async function openFloorPlan(page: Page, floorName: string): Promise<void> {
  await page.getByRole('button', { name: /switch floor/ }).click();
  await page.getByRole('radio', { name: floorName }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(page.getByLabel(`Plan of ${floorName}`)).toBeVisible();
}

export async function clickRoom(page: Page, name: string): Promise<void> {
  // A room's label lets touches through to the plan, which Playwright would report as an interception.
  await getRoom(page, name).click({ force: true });
}
