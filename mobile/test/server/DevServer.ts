import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/types/api.gen';

import { ApiUser, sendTestRequest } from './ApiUser';
import { devServerBinary } from './buildDevServer';

export const testPassword = 'correct horse battery';

function waitForUrl(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    function handleOutput(chunk: Buffer): void {
      output += chunk.toString();
      const url = /Listening on (http:\S+)\s/.exec(output)?.[1];
      if (url) resolve(url);
    }
    child.stdout?.on('data', handleOutput);
    child.stderr?.on('data', handleOutput);
    child.on('error', reject);
    child.on('close', (code) => reject(new Error(`server/dev exited with code ${code}:\n${output}`)));
  });
}

/** A running server/dev: the real server on a throwaway database and a free port. */
export class DevServer {
  private log = '';

  private constructor(
    readonly url: string,
    private readonly child: ChildProcess,
  ) {
    child.stderr?.on('data', (chunk: Buffer) => (this.log += chunk.toString()));
  }

  /** Starts with the demo office unless `flags` name other offices. */
  static async start(flags: string[] = []): Promise<DevServer> {
    const child = spawn(devServerBinary, ['--listen', '127.0.0.1:0', '--password', testPassword, ...flags]);
    return new DevServer(await waitForUrl(child), child);
  }

  async stop(): Promise<void> {
    if (this.child.kill()) await once(this.child, 'close');
  }

  signIn({ email }: { email: string }): Promise<ApiUser> {
    return ApiUser.signIn(this.url, email, testPassword);
  }

  /** A client with a new API key of the organisation with the import key `organisation`. */
  async createApiKeyClient(organisation: string, scope: string): Promise<Client<paths>> {
    const init = { method: 'POST', body: JSON.stringify({ organisation, scope }) };
    const response = await sendTestRequest(new Request(`${this.url}/dev/api-keys`, init));
    const headers = { Authorization: `Bearer ${await response.text()}` };
    return createClient<paths>({ baseUrl: this.url, headers, fetch: sendTestRequest });
  }

  /** Stops the server's clock at `now` and runs the jobs that are due. */
  async setClock(now: string): Promise<void> {
    const init = {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ now }),
    };
    await sendTestRequest(new Request(`${this.url}/dev/clock`, init));
  }

  /** The warnings and errors that the server has logged since it started to listen. */
  getLog(): string {
    return this.log;
  }

  listMail(): Promise<{ recipient: string; rawMessage: string }[]> {
    return this.listItems('/dev/mail');
  }

  listPushes(): Promise<Record<string, unknown>[]> {
    return this.listItems('/dev/pushes');
  }

  private async listItems<Item>(path: string): Promise<Item[]> {
    const response = await sendTestRequest(new Request(this.url + path));
    return ((await response.json()) as { items: Item[] }).items;
  }
}
