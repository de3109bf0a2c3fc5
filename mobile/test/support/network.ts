import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import type { Schemas } from '@/types/api';

import type { RequestPattern } from '../server/requestPattern';
import { networkState, type Fault } from '../setup/networkAdapter';

/** Requests of the app since the test began, each as `METHOD /path`. */
export function listRequests(): string[] {
  return networkState.requests;
}

/** Waits until the app has received an event of `type` during this test. */
export async function waitForEvent(type: Schemas['Event']['type']): Promise<void> {
  await waitFor(() => expect(networkState.eventTypes).toContain(type));
}

/** Waits until the WebSocket is subscribed and the refetch that follows has ended. */
export async function waitForSubscription(): Promise<void> {
  await waitForEvent('ready');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** While false, connections fail although the device has a network. */
export function setServerAvailable(isAvailable: boolean): void {
  networkState.isAvailable = isAvailable;
  if (!isAvailable) networkState.sockets.forEach((socket) => socket.terminate());
}

export function setFlightMode(isEnabled: boolean): void {
  const state = { isConnected: !isEnabled } as NetInfoState;
  setServerAvailable(!isEnabled);
  const addEventListener = jest.mocked(NetInfo.addEventListener);
  // Like the library, report the current state to a listener that is added later.
  addEventListener.mockImplementation((listener) => {
    listener(state);
    return jest.fn();
  });
  act(() => addEventListener.mock.lastCall?.[0](state));
}

/** Applies `fault` to the requests that match `METHOD /path`. Returns the function that removes it. */
export function injectFault(pattern: RequestPattern, fault: Fault): () => void {
  networkState.faults.set(pattern, fault);
  return () => networkState.faults.delete(pattern);
}

/** The timeout timers of unanswered requests, of up to 2 minutes, would keep Jest from exiting. */
export function rejectPendingRequests(): void {
  networkState.rejectFunctions.splice(0).forEach((reject) => reject(new Error('the test has ended')));
}

export function resetNetwork(): void {
  jest.mocked(NetInfo.addEventListener).mockClear();
  setFlightMode(false);
  networkState.faults.clear();
  networkState.requests = [];
  networkState.eventTypes = [];
}
