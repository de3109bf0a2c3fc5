import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getCheckOutKeyPrefix } from '@/lib/bookingText';
import { callApi } from '@/services/apiClient';
import { hasErrorCode, type ApiErrorCode } from '@/services/apiError';
import { invalidateByEvents } from '@/services/eventInvalidation';
import { playSuccessHaptic } from '@/services/haptics';
import { meQueryKey, queryClient } from '@/services/queryClient';
import { setBlockedExtension } from '@/stores/blockedExtensionStore';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

import { cacheBooking, invalidateBookings } from './useBookings';
import { useIdempotencyKey } from './useIdempotencyKey';

type Booking = Schemas['Booking'];
type BookingChanges = Omit<Schemas['BookingChanges'], 'version'>;
type BookingMutation<Variables = void> = UseMutationResult<Booking, Error, Variables>;

/** `inlineErrorCodes` are the errors that the caller shows in place of a toast. */
export function useCreateBooking(
  inlineErrorCodes: ApiErrorCode[] = [],
): BookingMutation<Schemas['BookingRequest']> {
  const { getKey, resetKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        api.POST('/bookings', { params: { header: { 'Idempotency-Key': getKey(body) } }, body }),
      ),
    onSuccess: (booking) => {
      resetKey();
      cacheBooking(booking);
      playSuccessHaptic();
      // The server remembers the arrival time as the user's default.
      if (booking.arrivalAt) void queryClient.invalidateQueries({ queryKey: meQueryKey });
    },
    meta: { inlineErrorCodes },
  });
}

/** Caches the result of a successful change and confirms it with `message`. */
export function showSavedBooking(booking: Booking, message: string): void {
  cacheBooking(booking);
  playSuccessHaptic();
  showToast({ message, tone: 'success' });
}

function useBookingMutation<Variables = void>(
  booking: Booking,
  mutationFn: (variables: Variables) => Promise<Booking>,
  successMessage: string,
): BookingMutation<Variables> {
  return useMutation({
    mutationFn,
    onSuccess: (savedBooking) => showSavedBooking(savedBooking, successMessage),
    // A refusal often means that the cached booking is out of date.
    onError: () => invalidateBookings(booking),
  });
}

export function useUpdateBooking(booking: Booking): BookingMutation<BookingChanges> {
  const { t } = useTranslation();
  const params = { path: { bookingId: booking.id } };
  return useBookingMutation<BookingChanges>(
    booking,
    (changes) =>
      callApi((api) =>
        api.PATCH('/bookings/{bookingId}', { params, body: { ...changes, version: booking.version } }),
      ),
    t('booking.edit.saved'),
  );
}

export function postCancellation(bookingId: string): Promise<Booking> {
  return callApi((api) => api.POST('/bookings/{bookingId}/cancel', { params: { path: { bookingId } } }));
}

export function useCancelBooking(booking: Booking): BookingMutation {
  const { t } = useTranslation();
  return useBookingMutation(booking, () => postCancellation(booking.id), t('booking.cancel.done'));
}

/** For managers: cancels another user's booking. */
export function useCancelBookingAsManager(bookingId: string): BookingMutation {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => postCancellation(bookingId),
    onSuccess: (booking) => showSavedBooking(booking, t('booking.cancel.done')),
  });
}

export function postCheckIn(bookingId: string): Promise<Booking> {
  return callApi((api) => api.POST('/bookings/{bookingId}/checkin', { params: { path: { bookingId } } }));
}

/** Takes the booking's id, because a reminder may start the app with no cached booking. */
export function useCheckIn(): BookingMutation<string> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: postCheckIn,
    onSuccess: (booking) => showSavedBooking(booking, t('booking.checkIn.done')),
    onError: (_error, bookingId) => void invalidateByEvents({ type: 'bookingChanged', bookingId }),
  });
}

export function useCheckOut(booking: Booking): BookingMutation {
  const { t } = useTranslation();
  const params = { path: { bookingId: booking.id } };
  return useBookingMutation(
    booking,
    () => callApi((api) => api.POST('/bookings/{bookingId}/checkout', { params })),
    t(`${getCheckOutKeyPrefix(booking)}.done`),
  );
}

/** `currentEnd` is the end that the user saw, so that a retry cannot extend twice. */
export function useExtendBooking(): BookingMutation<{ bookingId: string; currentEnd: string }> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: ({ bookingId, ...body }) =>
      callApi((api) => api.POST('/bookings/{bookingId}/extend', { params: { path: { bookingId } }, body })),
    onSuccess: (booking) => showSavedBooking(booking, t('booking.extend.done')),
    onError: (error, { bookingId }) => {
      if (hasErrorCode(error, 'extension_blocked')) setBlockedExtension(bookingId);
      void invalidateByEvents({ type: 'bookingChanged', bookingId });
    },
    meta: { inlineErrorCodes: ['extension_blocked'] },
  });
}
