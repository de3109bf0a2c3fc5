/**
 * Connects the phone's JavaScript network stack to real sockets. Only the native half of
 * expo/fetch is replaced, so that requests take the same path as on a device.
 */
import http from 'node:http';
import { buffer as readStream } from 'node:stream/consumers';

import NodeWebSocket from 'ws';

import type { Schemas } from '@/types/api';

import { testClientHeader } from '../server/ApiUser';
import { describeRequest, matchesRequest, type RequestPattern } from '../server/requestPattern';

/**
 * `pending` never reaches the server. `lostReply` does, but its reply never arrives. With `stalledBody`,
 * only the headers do. A function runs once the server has replied, and the reply arrives after it.
 */
export type Fault =
  | 'pending'
  | 'lostReply'
  | 'stalledBody'
  | (() => Promise<void>)
  | { status: number; code?: Schemas['ErrorCode'] };

interface Reply {
  status: number;
  headers: [string, string][];
  body: Buffer | Promise<Buffer>;
}

interface NativeRequestInit {
  method: string;
  headers: [string, string][];
}

export const networkState = {
  isAvailable: true,
  faults: new Map<RequestPattern, Fault>(),
  requests: [] as string[],
  eventTypes: [] as Schemas['Event']['type'][],
  sockets: new Set<NodeWebSocket>(),
  /** Each ends a request that a fault has left unanswered. */
  rejectFunctions: [] as ((error: Error) => void)[],
};

function findFault(request: string): Fault | undefined {
  return [...networkState.faults].find(([pattern]) => matchesRequest(pattern, request))?.[1];
}

function createErrorReply({ status, code }: Extract<Fault, { status: number }>): Reply {
  return {
    status,
    headers: [['Content-Type', code ? 'application/problem+json' : 'text/html']],
    body: Buffer.from(
      code ? JSON.stringify({ title: code, status, code, detail: 'injected' }) : '<html></html>',
    ),
  };
}

function createUnsettledPromise(): Promise<never> {
  return new Promise((_resolve, reject) => networkState.rejectFunctions.push(reject));
}

async function sendOverHttp(url: string, init: NativeRequestInit, body: Uint8Array | null): Promise<Reply> {
  const options = { method: init.method, headers: Object.fromEntries(init.headers), agent: false };
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    http.request(url, options, resolve).on('error', reject).end(body);
  });
  return {
    status: response.statusCode ?? 0,
    headers: Object.entries(response.headers).map(([name, value]) => [name, String(value)]),
    body: await readStream(response),
  };
}

async function sendWithFaults(url: string, init: NativeRequestInit, body: Uint8Array | null): Promise<Reply> {
  if (init.headers.some(([name]) => name === testClientHeader)) return sendOverHttp(url, init, body);

  const request = describeRequest(init.method, url);
  networkState.requests.push(request);
  if (!networkState.isAvailable) throw new Error(`connection refused: ${request}`);

  const fault = findFault(request);
  if (!fault) return sendOverHttp(url, init, body);
  if (typeof fault === 'object') return createErrorReply(fault);
  if (fault === 'pending') return createUnsettledPromise();
  const reply = await sendOverHttp(url, init, body);
  if (typeof fault === 'function') return fault().then(() => reply);
  return fault === 'stalledBody' ? { ...reply, body: createUnsettledPromise() } : createUnsettledPromise();
}

class NativeResponse extends globalThis.expo.SharedObject {
  reply: Reply = { status: 0, headers: [], body: Buffer.alloc(0) };

  get status(): number {
    return this.reply.status;
  }

  get _rawHeaders(): [string, string][] {
    return this.reply.headers;
  }

  async text(): Promise<string> {
    return (await this.reply.body).toString();
  }

  async arrayBuffer(): Promise<ArrayBuffer> {
    return new Uint8Array(await this.reply.body).buffer;
  }
}

class NativeRequest {
  cancel = (): void => undefined;

  constructor(private readonly response: NativeResponse) {}

  async start(url: string, init: NativeRequestInit, body: Uint8Array | null): Promise<void> {
    this.response.reply = await new Promise((resolve, reject) => {
      this.cancel = () => reject(new Error(`request cancelled: ${url}`));
      sendWithFaults(url, init, body).then(resolve, reject);
    });
  }
}

class TrackedWebSocket extends NodeWebSocket {
  constructor(url: string) {
    super(url);
    networkState.sockets.add(this);
    this.on('message', (message) => networkState.eventTypes.push(JSON.parse(String(message)).type));
    this.on('close', () => networkState.sockets.delete(this));
    // `ws` throws an error event that has no listener. The close event follows it.
    this.on('error', () => undefined);
    if (!networkState.isAvailable) this.terminate();
  }
}

export function installNetworkAdapter(): void {
  // Comes first: importing whatwg-fetch reads the global `fetch`, which loads this module.
  jest.doMock('expo/src/winter/fetch/ExpoFetchModule', () => ({
    ExpoFetchModule: { NativeRequest, NativeResponse },
  }));
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  const FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
  Object.assign(globalThis, { Headers, Request, Response, FormData, WebSocket: TrackedWebSocket });
}
