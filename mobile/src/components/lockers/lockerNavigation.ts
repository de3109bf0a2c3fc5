import { router } from 'expo-router';

/** Shows the lockers near the booking with `bookingId`, or else near the user's current booking. */
export function openLockers(bookingId?: string): void {
  router.push({ pathname: '/lockers', params: { bookingId } });
}
