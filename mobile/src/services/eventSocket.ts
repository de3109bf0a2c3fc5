import type { Session } from '@/stores/sessionStore';
import type { Schemas } from '@/types/api';

import { expireSession } from './apiClient';
import { probeServer } from './connectivity';
import { invalidateByEvents, invalidateLiveQueries } from './eventInvalidation';
import { refreshLicences } from './queryClient';

type EventListener = (event: Schemas['Event']) => void;

const unauthenticatedCloseCode = 4401;
const unlicensedCloseCode = 4403;
const maxReconnectDelayMs = 30_000;

const listeners = new Set<EventListener>();

/** Calls `listener` for each server event. Returns the unsubscribe function. */
export function subscribeToEvents(listener: EventListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Exponential backoff with jitter, so that an office's phones do not all reconnect at once. */
function getReconnectDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** failureCount, maxReconnectDelayMs) * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket to the session's server open. Returns the disconnect function. */
export function connectEventSocket(session: Session): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleEvent(event: Schemas['Event']): void {
    failureCount = 0;
    void (event.type === 'ready' ? invalidateLiveQueries() : invalidateByEvents(event));
    listeners.forEach((listener) => listener(event));
  }

  function handleClose(code: number): void {
    if (code === unauthenticatedCloseCode) return expireSession(session);
    if (code === unlicensedCloseCode) refreshLicences();
    else void probeServer();
    reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount++));
  }

  function openSocket(): void {
    socket = new WebSocket(`${session.serverUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token: session.token }));
    socket.onmessage = (message: MessageEvent<string>) => handleEvent(JSON.parse(message.data));
    socket.onclose = ({ code }) => handleClose(code);
  }

  openSocket();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
