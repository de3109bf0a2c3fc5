import createClient, { type Client } from 'openapi-fetch';

import { i18n } from '@/i18n/i18n';
import { isOnline, setServerReachable } from '@/stores/connectivityStore';
import { endSession, getSession, type Session } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import type { paths } from '@/types/api.gen';

import { ApiError, hasErrorCode } from './apiError';
import { sendRequest } from './httpClient';

type ApiCall<Data> = (api: Client<paths>) => Promise<{ data?: Data }>;

export function getAuthorizationHeaders(session: Session): Record<string, string> {
  return { Authorization: `Bearer ${session.token}` };
}

/** Returns to sign-in, unless `session` has already ended or been replaced. */
export function expireSession(session: Session): void {
  if (session !== getSession()) return;
  endSession();
  showToast({ message: i18n.t('errors.unauthenticated') });
}

function requireSession(): Session {
  const session = getSession();
  if (!session) throw new ApiError('unauthenticated');
  return session;
}

/** A request can outlive its session. Its result, or an offer to retry it, must not reach the next user. */
function requireCurrentSession(session: Session): void {
  if (session !== getSession()) throw new ApiError('unauthenticated');
}

async function sendSessionRequest(session: Session, request: Request, timeoutMs?: number): Promise<Response> {
  if (request.method !== 'GET' && !isOnline()) throw new ApiError('offline');
  try {
    const response = await sendRequest(request, timeoutMs).finally(() => requireCurrentSession(session));
    setServerReachable(true);
    return response;
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated')) expireSession(session);
    if (hasErrorCode(error, 'unreachable')) setServerReachable(false);
    throw error;
  }
}

async function readData<Data>(result: Promise<{ data?: Data }>): Promise<Data> {
  try {
    // `sendRequest` rejects for every error status, so `data` is the body of a success.
    return (await result).data as Data;
  } catch (error) {
    throw error instanceof SyntaxError ? new ApiError('invalid_response') : error;
  }
}

/** Calls the session's server as the signed-in user. Resolves to the body or rejects with an `ApiError`. */
export async function callApi<Data>(call: ApiCall<Data>, timeoutMs?: number): Promise<Data> {
  const session = requireSession();
  const api = createClient<paths>({
    baseUrl: session.serverUrl,
    headers: getAuthorizationHeaders(session),
    fetch: (request) => sendSessionRequest(session, request, timeoutMs),
  });
  return readData(call(api));
}

/** Calls `serverUrl` without the session's token and without effect on the session. */
export function callPublicApi<Data>(serverUrl: string, call: ApiCall<Data>): Promise<Data> {
  return readData(
    call(createClient<paths>({ baseUrl: serverUrl, fetch: (request) => sendRequest(request) })),
  );
}

/** Locates a file that the API names by a server-relative `path`, such as a photo or a plan. */
export function getFileSource(
  session: Session,
  path: string,
): { uri: string; headers: Record<string, string> } {
  return {
    uri: `${session.serverUrl}/${path.replace(/^\//, '')}`,
    headers: getAuthorizationHeaders(session),
  };
}

export async function fetchText(path: string, timeoutMs: number): Promise<string> {
  const session = requireSession();
  const { uri, headers } = getFileSource(session, path);
  const response = await sendSessionRequest(session, new Request(uri, { headers }), timeoutMs);
  return response.text();
}
