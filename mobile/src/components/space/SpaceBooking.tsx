import { useState, type ReactElement } from 'react';

import { BookingForm } from '@/components/booking/BookingForm';
import { useBookings } from '@/hooks/useBookings';
import { useNow } from '@/hooks/useNow';
import { isActiveBooking } from '@/lib/bookingStatus';
import { addMinutes, hasOverlap, type TimeRange } from '@/lib/buildingTime';
import { getBookingDraft } from '@/stores/bookingDraftStore';
import type { Schemas } from '@/types/api';

import { OwnBookingActions } from './OwnBookingActions';

interface SpaceBookingProps {
  space: Schemas['SpaceSummary'];
  timeWindow: TimeRange;
  onRangeChange: (range: TimeRange) => void;
}

/** A desk or locker booking ends at 23:59, so this is the first hour of the next day. */
function getNextDayRange({ end }: Schemas['Booking']): TimeRange {
  return { start: addMinutes(end, 1), end: addMinutes(end, 61) };
}

/** The booking form, or first the actions for the user's own booking of `space` in `timeWindow`. */
export function SpaceBooking({ space, timeWindow, onRangeChange }: SpaceBookingProps): ReactElement {
  const now = useNow();
  // `timeWindow` follows the clock, and must not replace a form that the user is filling in.
  const [initialWindow] = useState(timeWindow);
  const ownBooking = useBookings().data?.find(
    (booking) =>
      booking.space.id === space.id && isActiveBooking(booking, now) && hasOverlap(booking, initialWindow),
  );
  // A stored draft means that the user returns to the form from a later step.
  const [isFormRequested, setIsFormRequested] = useState(() => getBookingDraft()?.space.id === space.id);

  if (ownBooking && !isFormRequested) {
    return <OwnBookingActions booking={ownBooking} onBookAnother={() => setIsFormRequested(true)} />;
  }
  const initialRange = ownBooking && space.type !== 'room' ? getNextDayRange(ownBooking) : timeWindow;
  return <BookingForm space={space} initialRange={initialRange} onRangeChange={onRangeChange} />;
}
