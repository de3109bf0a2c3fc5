import type { Authenticator, PasskeyFailure, PasskeyResult, Passkeys } from '@/services/device/passkeys';

/** Uses the software authenticator of server/dev, so that the server verifies real signatures. */
export class FakePasskeys implements Passkeys {
  isSupported = true;
  /** Makes every ceremony fail. */
  failure?: PasskeyFailure;

  findAuthenticator = (serverUrl: string): Authenticator | null => {
    if (!this.isSupported) return null;
    const url = `${serverUrl}/dev/authenticator`;
    return {
      createCredential: (options) => this.runCeremony(`${url}/create`, options, 'alreadyExists'),
      getCredential: (options) => this.runCeremony(`${url}/get`, options, 'noPasskey'),
    };
  };

  private async runCeremony(url: string, options: unknown, refusal: PasskeyFailure): Promise<PasskeyResult> {
    if (this.failure) return { failure: this.failure };
    const response = await fetch(url, { method: 'POST', body: JSON.stringify(options) });
    return response.ok ? { credential: await response.json() } : { failure: refusal };
  }
}
