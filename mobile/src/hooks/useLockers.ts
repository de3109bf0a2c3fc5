import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isActiveBooking } from '@/lib/bookingStatus';
import { getLaterInstant, getLocalDate, type LocalDate } from '@/lib/buildingTime';
import { findLockerBooking } from '@/lib/lockers';
import { callApi } from '@/services/apiClient';
import type { Schemas } from '@/types/api';
import type { operations } from '@/types/api.gen';

import { useBookings } from './useBookings';
import { useLicences } from './useMe';
import { useNow } from './useNow';

type LockerList = operations['listLockers']['responses'][200]['content']['application/json'];

/** The server derives the day itself. `date` makes the list load again after midnight. */
export function useLockers(
  floorId: string,
  date: LocalDate,
  nearBookingId?: string,
): UseQueryResult<LockerList> {
  return useQuery({
    queryKey: ['lockers', floorId, date, nearBookingId],
    queryFn: () => callApi((api) => api.GET('/lockers', { params: { query: { floorId, nearBookingId } } })),
    meta: { refetchOn: [{ type: 'floorChanged', floorId }] },
  });
}

/** The day of a locker that goes with `nearBooking`, or today without one. */
export function useLockerDate(timeZone: string, nearBooking?: Schemas['Booking']): LocalDate {
  const now = useNow();
  return getLocalDate(getLaterInstant(nearBooking?.start ?? now, now), timeZone);
}

/** Whether the user may book a locker to go with `booking`. */
export function useCanAddLocker(booking: Schemas['Booking']): boolean {
  const now = useNow();
  const { canBookDesks } = useLicences();
  const { data: bookings = [] } = useBookings();
  const { type, timezone } = booking.space;
  const date = useLockerDate(timezone, booking);
  return (
    canBookDesks && type !== 'locker' && isActiveBooking(booking, now) && !findLockerBooking(bookings, date)
  );
}
