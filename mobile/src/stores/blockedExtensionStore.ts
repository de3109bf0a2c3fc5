import { create } from 'zustand';

import { subscribeToSession } from './sessionStore';

/** The meeting whose extension was just refused because its room is booked next. */
export const useBlockedExtensionStore = create<{ bookingId: string | null }>()(() => ({ bookingId: null }));

export function setBlockedExtension(bookingId: string): void {
  useBlockedExtensionStore.setState({ bookingId });
}

export function clearBlockedExtension(): void {
  useBlockedExtensionStore.setState({ bookingId: null });
}

subscribeToSession(clearBlockedExtension);
