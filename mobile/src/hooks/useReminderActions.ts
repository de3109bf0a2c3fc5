import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { recheckConnectivity } from '@/services/connectivity';
import type { ReminderData } from '@/services/device/pushService';

import { postCheckIn, showSavedBooking, useExtendBooking } from './useBookingMutations';

interface ReminderActions {
  extend: (reminder: ReminderData) => void;
  checkIn: (bookingId: string) => void;
}

/** The writes that a reminder offers. They run as the app resumes, when its offline state may be stale. */
export function useReminderActions(): ReminderActions {
  const { mutate: extendBooking } = useExtendBooking();
  const { t } = useTranslation();
  const { mutate: checkIn } = useMutation({
    mutationFn: postCheckIn,
    onSuccess: (booking) => showSavedBooking(booking, t('booking.checkIn.done')),
  });
  return {
    extend: ({ bookingId, deadline }) =>
      void recheckConnectivity().then(() => extendBooking({ bookingId, currentEnd: deadline })),
    checkIn: (bookingId) => void recheckConnectivity().then(() => checkIn(bookingId)),
  };
}
