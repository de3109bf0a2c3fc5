import ky, { TimeoutError } from 'ky';

import type { Schemas } from '@/types/api';

import { ApiError } from './apiError';

export const requestTimeoutMs = 15_000;

/** What a reverse proxy answers while the server behind it is down. */
const gatewayStatuses = [502, 503, 504];

async function readError(response: Response): Promise<ApiError> {
  if (response.headers.get('Content-Type')?.startsWith('application/problem+json')) {
    const problem = (await response.json()) as Schemas['Problem'];
    return new ApiError(problem.code, problem);
  }
  return new ApiError(gatewayStatuses.includes(response.status) ? 'unreachable' : 'invalid_response');
}

/** Resolves to a successful response, and rejects with an `ApiError` unless the caller aborted. */
export async function sendRequest(request: Request, timeoutMs = requestTimeoutMs): Promise<Response> {
  // ky's retry needs `signal.throwIfAborted`, which React Native lacks. TanStack Query retries reads.
  const response = await ky(request, { timeout: timeoutMs, retry: 0, throwHttpErrors: false }).catch(
    (error: unknown) => {
      if (error instanceof TimeoutError) throw new ApiError('timeout');
      throw request.signal.aborted ? error : new ApiError('unreachable');
    },
  );
  if (!response.ok) throw await readError(response);
  return response;
}
