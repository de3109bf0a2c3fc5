import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

import type { RequestPattern } from '../server/requestPattern';
import { networkState, type Fault } from '../setup/networkAdapter';

/** Requests of the app since the test began, each as `METHOD /path`. */
export function listRequests(): string[] {
  return networkState.requests;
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
}
