import { moveMapToBooking } from '@/components/map/mapNavigation';
import { i18n } from '@/i18n/i18n';
import { clearBookingDraft } from '@/stores/bookingDraftStore';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

import { navigateToDashboard } from './bookingNavigation';

/** Ends a booking flow once `booking` is saved. */
export function completeBooking(booking: Schemas['Booking']): void {
  const isCheckedIn = booking.status === 'checkedIn' && booking.space.type !== 'locker';
  const messageKey = isCheckedIn ? 'booking.confirm.savedAndCheckedIn' : 'booking.confirm.saved';
  showToast({ message: i18n.t(messageKey, { name: booking.space.name }), tone: 'success' });
  moveMapToBooking(booking);
  navigateToDashboard();
  clearBookingDraft();
}
