import type { Page, Route } from '@playwright/test';

import type { SessionState } from '@/stores/sessionStore';
import type { Schemas } from '@/types/api';

import type { ApiUser } from '../../test/server/ApiUser';
import type { DevServer } from '../../test/server/DevServer';
import { describeRequest, matchesRequest, type RequestPattern } from '../../test/server/requestPattern';
import { demoUsers } from './demoOffice';

/** Where `FakeSecureStorage` keeps the session in a browser. */
const sessionKey = 'secure/session';

/** Opens the dev entry against one server, and puts it in states that are hard to reach by hand. */
export class AppPage {
  /** True once the test has made requests fail, which the browser logs as errors. */
  hasInjectedFailures = false;

  constructor(
    private readonly page: Page,
    private readonly server: DevServer,
  ) {}

  async openSignedOut(path = '/'): Promise<void> {
    await this.open(path, { session: null, selectedServerUrl: this.server.url });
  }

  /** Returns the same user for arranging data through the API. */
  async openSignedIn(path = '/', account = demoUsers.employee): Promise<ApiUser> {
    const apiUser = await this.server.signIn(account);
    await this.open(path, { session: apiUser.session, selectedServerUrl: this.server.url });
    return apiUser;
  }

  /** Sets the server's clock and the app's. */
  async setClock(now: string): Promise<void> {
    await this.server.setClock(now);
    await this.page.clock.setSystemTime(now);
    // The app reads the clock when it returns to the foreground.
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** Leaves the requests that match `METHOD /path` unanswered, for a loading state. */
  async holdRequests(pattern: RequestPattern): Promise<void> {
    await this.interceptRequests(pattern, async () => undefined);
  }

  /** Answers the requests that match `METHOD /path` with a problem, for an error state. */
  async failRequests(pattern: RequestPattern, code: Schemas['ErrorCode'] = 'internal_error'): Promise<void> {
    const status = code === 'internal_error' ? 500 : 400;
    const problem: Schemas['Problem'] = { title: code, status, code, detail: 'injected' };
    this.hasInjectedFailures = true;
    await this.interceptRequests(pattern, (route) =>
      route.fulfill({ status, contentType: 'application/problem+json', json: problem }),
    );
  }

  /** Stops the server for the rest of the test. */
  async goOffline(): Promise<void> {
    this.hasInjectedFailures = true;
    await this.server.stop();
  }

  private async open(path: string, state: SessionState): Promise<void> {
    await this.page.addInitScript(
      ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
      { key: sessionKey, value: JSON.stringify(state) },
    );
    await this.page.goto(path);
  }

  private async interceptRequests(
    pattern: RequestPattern,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<void> {
    await this.page.route(`${this.server.url}/**`, (route) => {
      const request = describeRequest(route.request().method(), route.request().url());
      return matchesRequest(pattern, request) ? handleRoute(route) : route.fallback();
    });
  }
}
