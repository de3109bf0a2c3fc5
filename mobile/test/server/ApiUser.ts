import createClient, { type Client } from 'openapi-fetch';

import type { Session } from '@/stores/sessionStore';
import type { Schemas } from '@/types/api';
import type { paths } from '@/types/api.gen';

/** Marks the requests that arrange and inspect data, which simulated network faults spare. */
export const testClientHeader = 'x-test-client';

/** Sends a request of the test itself, and rejects unless it succeeds. */
export async function sendTestRequest(request: Request): Promise<Response> {
  request.headers.set(testClientHeader, 'true');
  const response = await fetch(request);
  if (response.ok) return response;
  throw new Error(`${request.method} ${request.url} returned ${response.status}: ${await response.text()}`);
}

/** A signed-in user who acts through the API, as on another device. */
export class ApiUser {
  private constructor(readonly session: Session) {}

  static async signIn(serverUrl: string, email: string, password: string): Promise<ApiUser> {
    const api = createClient<paths>({ baseUrl: serverUrl, fetch: sendTestRequest });
    const { token, user } = (await api.POST('/auth/password', { body: { email, password } })).data!;
    return new ApiUser({ serverUrl, token, userId: user.id });
  }

  /** Resolves to the body of a successful reply, like the app's `callApi`. */
  async callApi<Data>(call: (api: Client<paths>) => Promise<{ data?: Data }>): Promise<Data> {
    const api = createClient<paths>({
      baseUrl: this.session.serverUrl,
      headers: { Authorization: `Bearer ${this.session.token}` },
      fetch: sendTestRequest,
    });
    return (await call(api)).data as Data;
  }

  async findSpace(name: string): Promise<Schemas['SpaceSummary']> {
    const { items } = await this.callApi((api) => api.GET('/spaces', { params: { query: { q: name } } }));
    const space = items.find((item) => item.name === name);
    if (!space) throw new Error(`no space has the name "${name}"`);
    return space;
  }

  async createBooking(
    spaceName: string,
    request: Omit<Schemas['BookingRequest'], 'spaceId'>,
  ): Promise<Schemas['Booking']> {
    const space = await this.findSpace(spaceName);
    return this.callApi((api) => api.POST('/bookings', { body: { spaceId: space.id, ...request } }));
  }

  async cancelBooking(bookingId: string): Promise<void> {
    await this.callApi((api) =>
      api.POST('/bookings/{bookingId}/cancel', { params: { path: { bookingId } } }),
    );
  }

  async shareLocation(): Promise<void> {
    await this.callApi((api) => api.PATCH('/me', { body: { shareLocation: true } }));
  }

  async listBookings(): Promise<Schemas['Booking'][]> {
    return (await this.callApi((api) => api.GET('/bookings'))).items;
  }

  getBooking(bookingId: string): Promise<Schemas['Booking']> {
    return this.callApi((api) => api.GET('/bookings/{bookingId}', { params: { path: { bookingId } } }));
  }
}
