import type { Page } from '@playwright/test';

const layoutFrameCount = 25;

/** Waits until sheets and the floor plan are at rest. Counting frames keeps that true on a busy machine. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) {
      await new Promise((resolve) => requestAnimationFrame(resolve));
    }
  }, layoutFrameCount);
}
