import { getSession, startSession } from '@/stores/sessionStore';

import { callApi } from './apiClient';
import { ApiError } from './apiError';
import { sendRequest } from './httpClient';

jest.mock('./httpClient');

const serverUrl = 'https://office.example.org';

/** Starts a request as one user, and signs another one in before it settles with `response`. */
function callAcrossSessions(response: Promise<Response>) {
  jest.mocked(sendRequest).mockImplementation(() => {
    startSession({ serverUrl, token: 'second', userId: 'second' });
    return response;
  });
  startSession({ serverUrl, token: 'first', userId: 'first' });
  return callApi((api) => api.GET('/bookings'));
}

describe('a request of an earlier session', () => {
  it('withholds its reply', async () => {
    const result = callAcrossSessions(Promise.resolve(new Response('{"items":[]}')));

    await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('reports no timeout, whose toast would repeat the request as the next user', async () => {
    const result = callAcrossSessions(Promise.reject(new ApiError('timeout')));

    await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('does not end the next session', async () => {
    await callAcrossSessions(Promise.reject(new ApiError('unauthenticated'))).catch(() => undefined);

    expect(getSession()?.userId).toBe('second');
  });
});
