import ky, { TimeoutError } from 'ky';

import type { Schemas } from '@/types/api';

import { ApiError } from './apiError';

const requestTimeoutMs = 15_000;

/** What a reverse proxy answers while the server behind it is down. */
const gatewayStatuses = [502, 503, 504];

async function readError(response: Response): Promise<ApiError> {
  if (response.headers.get('Content-Type')?.startsWith('application/problem+json')) {
    const problem = (await response.json()) as Schemas['Problem'];
    return new ApiError(problem.code, problem);
  }
  return new ApiError(gatewayStatuses.includes(response.status) ? 'unreachable' : 'invalid_response');
}

/** Reads the body before it resolves, because ky's timeout ends when `fetch` does. Every API body is text. */
async function fetchWholeResponse(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const response = await fetch(input, init);
  const body = await response.text();
  return new Response(body || null, { status: response.status, headers: response.headers });
}

/** Resolves to a successful response, and rejects with an `ApiError` unless the caller aborted. */
export async function sendRequest(request: Request, timeoutMs = requestTimeoutMs): Promise<Response> {
  // ky's retry needs `signal.throwIfAborted`, which React Native lacks. TanStack Query retries reads.
  const options = { fetch: fetchWholeResponse, timeout: timeoutMs, retry: 0, throwHttpErrors: false };
  const response = await ky(request, options).catch((error: unknown) => {
    if (error instanceof TimeoutError) throw new ApiError('timeout');
    throw request.signal.aborted ? error : new ApiError('unreachable');
  });
  if (!response.ok) throw await readError(response);
  return response;
}
