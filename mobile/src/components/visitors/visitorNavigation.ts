import { router } from 'expo-router';

import type { BookingDraft } from '@/lib/bookingRequest';
import { setBookingDraft } from '@/stores/bookingDraftStore';

export function openVisitorDetail(visitorId: string): void {
  router.push({ pathname: '/visitors/[visitorId]', params: { visitorId } });
}

export function openVisitorEditor(visitorId: string): void {
  router.push({ pathname: '/visitors/[visitorId]/edit', params: { visitorId } });
}

export function openVisitorInvitation(): void {
  router.push('/visitors/invite');
}

export function openBookingVisitorInvitation(bookingId: string): void {
  router.push({ pathname: '/visitors/add', params: { bookingId } });
}

export function openWalkInRegistration(): void {
  router.push('/visitors/walk-in');
}

export function openDraftVisitors(draft: BookingDraft): void {
  setBookingDraft(draft);
  router.push('/bookings/visitors');
}
