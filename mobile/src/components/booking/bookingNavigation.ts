import { router } from 'expo-router';

import type { BookingDraft } from '@/lib/bookingRequest';
import { setBookingDraft } from '@/stores/bookingDraftStore';

export function openBookingDetail(bookingId: string): void {
  router.push({ pathname: '/bookings/[bookingId]', params: { bookingId } });
}

export function openBookingConfirmation(draft: BookingDraft): void {
  setBookingDraft(draft);
  router.push('/bookings/confirm');
}

export function navigateToDashboard(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
