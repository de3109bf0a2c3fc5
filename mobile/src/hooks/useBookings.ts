import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/services/apiClient';
import { invalidateByEvents } from '@/services/eventInvalidation';
import { queryClient } from '@/services/queryClient';
import type { Schemas } from '@/types/api';

type Booking = Schemas['Booking'];

const bookingsQuery = queryOptions({
  queryKey: ['bookings'],
  queryFn: async () => (await callApi((api) => api.GET('/bookings'))).items,
  meta: { persist: true, refetchOn: [{ type: 'bookingChanged' }] },
});

/** The user's bookings from today on, by start. Derive the current status with `getEffectiveStatus`. */
export function useBookings(): UseQueryResult<Booking[]> {
  return useQuery(bookingsQuery);
}

export function useBooking(bookingId: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: ['booking', bookingId],
    queryFn: () => callApi((api) => api.GET('/bookings/{bookingId}', { params: { path: { bookingId } } })),
    // The list's copy shows at once, offline too, and counts as stale.
    initialData: () => queryClient.getQueryData(bookingsQuery.queryKey)?.find(({ id }) => id === bookingId),
    initialDataUpdatedAt: 0,
    meta: { refetchOn: [{ bookingId }] },
  });
}

/** Refetches everything that shows one of `bookings` or its floor. */
export function invalidateBookings(...bookings: Booking[]): void {
  const events = bookings.flatMap(({ id, space }): Schemas['Event'][] => [
    { type: 'bookingChanged', bookingId: id },
    { type: 'floorChanged', floorId: space.floorId },
  ]);
  void invalidateByEvents(...events);
}

/** Shows a booking that the server returned, without waiting for the refetch. */
export function cacheBooking(booking: Booking): void {
  queryClient.setQueryData(['booking', booking.id], booking);
  queryClient.setQueryData(bookingsQuery.queryKey, (bookings) =>
    bookings
      ?.filter(({ id }) => id !== booking.id)
      .concat(booking.status === 'cancelled' ? [] : [booking])
      .sort((first, second) => Date.parse(first.start) - Date.parse(second.start)),
  );
  invalidateBookings(booking);
}
