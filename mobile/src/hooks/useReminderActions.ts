import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/services/apiClient';
import type { ReminderData } from '@/services/device/pushService';

import { showSavedBooking, useExtendBooking } from './useBookingMutations';

interface ReminderActions {
  extend: (reminder: ReminderData) => void;
  checkIn: (bookingId: string) => void;
}

/** The writes that a reminder offers. They need no cached booking, so they work right after a cold start. */
export function useReminderActions(): ReminderActions {
  const { t } = useTranslation();
  const extension = useExtendBooking();
  const checkIn = useMutation({
    mutationFn: (bookingId: string) =>
      callApi((api) => api.POST('/bookings/{bookingId}/checkin', { params: { path: { bookingId } } })),
    onSuccess: (booking) => showSavedBooking(booking, t('booking.checkIn.done')),
  });
  return {
    extend: ({ bookingId, deadline }) => extension.mutate({ bookingId, currentEnd: deadline }),
    checkIn: checkIn.mutate,
  };
}
