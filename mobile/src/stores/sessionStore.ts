import { create } from 'zustand';

export interface Session {
  /** The server that issued `token`, and the only one that receives it. */
  serverUrl: string;
  token: string;
  userId: string;
}

export interface SessionState {
  session: Session | null;
  selectedServerUrl: string | null;
}

export const useSessionStore = create<SessionState>()(() => ({ session: null, selectedServerUrl: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session });
}

export function endSession(): void {
  useSessionStore.setState({ session: null });
}

export function selectServerUrl(selectedServerUrl: string): void {
  useSessionStore.setState({ selectedServerUrl });
}

/** Calls `listener` after each sign-in, sign-out and session expiry. Returns the unsubscribe function. */
export function subscribeToSession(listener: (session: Session | null) => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (state.session !== previousState.session) listener(state.session);
  });
}
