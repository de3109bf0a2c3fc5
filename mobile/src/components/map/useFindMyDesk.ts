import { useTranslation } from 'react-i18next';

import { openQuickBooking } from '@/components/suggestions/suggestionNavigation';
import { useBookings } from '@/hooks/useBookings';
import { useNow } from '@/hooks/useNow';
import { findTodaysDeskBooking } from '@/lib/deskBooking';
import { getErrorMessage } from '@/lib/errorMessage';
import { showToast } from '@/stores/toastStore';

import { showBookingOnMap } from './mapNavigation';

/** Returns the handler that opens the Map on today's desk, or says that there is none. */
export function useFindMyDesk(): () => void {
  const { t } = useTranslation();
  const now = useNow();
  const { data: bookings, error, isPaused } = useBookings();

  return () => {
    const booking = bookings && findTodaysDeskBooking(bookings, now);
    if (booking) {
      showBookingOnMap(booking);
    } else if (bookings) {
      showToast({
        message: t('map.noDeskToday'),
        action: { label: t('dashboard.bookDesk'), onPress: () => openQuickBooking('desk') },
      });
    } else if (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    } else {
      showToast({ message: t(isPaused ? 'common.offlineTitle' : 'common.loading') });
    }
  };
}
