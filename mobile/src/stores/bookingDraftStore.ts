import { create } from 'zustand';

import type { BookingDraft } from '@/lib/bookingRequest';

import { subscribeToSession } from './sessionStore';

/** Carries a booking from the screen that starts it to the confirmation. */
export const useBookingDraftStore = create<{ draft: BookingDraft | null }>()(() => ({ draft: null }));

export function getBookingDraft(): BookingDraft | null {
  return useBookingDraftStore.getState().draft;
}

export function setBookingDraft(draft: BookingDraft): void {
  useBookingDraftStore.setState({ draft });
}

export function clearBookingDraft(): void {
  useBookingDraftStore.setState({ draft: null });
}

subscribeToSession(clearBookingDraft);
