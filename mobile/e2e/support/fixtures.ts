import { test as baseTest, expect } from '@playwright/test';

import { DevServer } from '../../test/server/DevServer';
import { AppPage } from './AppPage';
import { captureScreen } from './captureScreen';
import { demoStartTime } from './demoOffice';

interface Fixtures {
  /** A fresh server with the demo office. */
  server: DevServer;
  app: AppPage;
  capture: (name: string, prepareVariant?: () => Promise<void>) => Promise<void>;
}

/** The browser logs every refused request, also those that the app expects, such as a conflict. */
const refusedRequestLog = /^Failed to load resource: .* status of 4\d\d/;
const failedRequestLog = /^Failed to load resource|^WebSocket connection to/;

export const test = baseTest.extend<Fixtures>({
  server: async ({ page }, provide) => {
    const server = await DevServer.start(['--now', demoStartTime]);
    await page.clock.setSystemTime(demoStartTime);
    await provide(server);
    await server.stop();
  },

  app: async ({ page, server }, provide) => {
    const app = new AppPage(page, server);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      const expectedLog = app.hasInjectedFailures ? failedRequestLog : refusedRequestLog;
      if (message.type() === 'error' && !expectedLog.test(message.text())) errors.push(message.text());
    });
    await provide(app);
    expect(errors, 'console errors').toEqual([]);
  },

  capture: ({ page }, provide) =>
    provide((name, prepareVariant) => captureScreen(page, name, prepareVariant)),
});

export { expect };
