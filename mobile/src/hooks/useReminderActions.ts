import { recheckConnectivity } from '@/services/connectivity';
import type { ReminderData } from '@/services/device/pushService';

import { useCheckIn, useExtendBooking } from './useBookingMutations';

interface ReminderActions {
  extend: (reminder: ReminderData) => void;
  checkIn: (bookingId: string) => void;
}

/** The writes that a reminder offers. They run as the app resumes, when its offline state may be stale. */
export function useReminderActions(): ReminderActions {
  const { mutate: extendBooking } = useExtendBooking();
  const { mutate: checkIn } = useCheckIn();
  return {
    extend: ({ bookingId, deadline }) =>
      void recheckConnectivity().then(() => extendBooking({ bookingId, currentEnd: deadline })),
    checkIn: (bookingId) => void recheckConnectivity().then(() => checkIn(bookingId)),
  };
}
