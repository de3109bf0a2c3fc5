import { router } from 'expo-router';

import { navigateToTab } from '@/components/navigation/navigateToTab';
import type { BookingDraft } from '@/lib/bookingRequest';
import { setBookingDraft } from '@/stores/bookingDraftStore';

export function openBookingDetail(bookingId: string): void {
  router.push({ pathname: '/bookings/[bookingId]', params: { bookingId } });
}

export function openBookingConfirmation(draft: BookingDraft): void {
  setBookingDraft(draft);
  router.push('/bookings/confirm');
}

/** Ends an optional step. It takes the step's place if the user has not seen the confirmation yet. */
export function returnToBookingConfirmation(): void {
  router.dismissTo('/bookings/confirm');
}

export function navigateToDashboard(): void {
  navigateToTab('/');
}
