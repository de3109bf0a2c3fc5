import { router } from 'expo-router';

import type { BookingDraft } from '@/lib/bookingRequest';
import { setBookingDraft } from '@/stores/bookingDraftStore';

export function openDraftExtras(draft: BookingDraft): void {
  setBookingDraft(draft);
  router.push('/bookings/extras');
}

export function openBookingExtrasOrder(bookingId: string): void {
  router.push({ pathname: '/extras/add', params: { bookingId } });
}

export function openOrders(): void {
  router.push('/orders');
}
