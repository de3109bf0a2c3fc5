import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { getWholeDayRange } from '@/lib/bookingRequest';
import { getLocalDate, type LocalDate } from '@/lib/buildingTime';
import { listDeskBookings } from '@/lib/deskBooking';
import type { PlannedDay } from '@/lib/weekPlan';
import { listWorkingDays } from '@/lib/workingDays';
import type { Schemas } from '@/types/api';

import { useBookings } from './useBookings';
import { useNow } from './useNow';
import { createSuggestionsQuery } from './useSuggestions';

interface PlannedDaysOptions {
  building: Schemas['Building'];
  weekStart: LocalDate;
  /** Without it, the server picks from the user's favourites and history. */
  deskId: string | undefined;
  /** The days that the user has ticked or unticked. Any other is selected if it has a booking. */
  selection: Record<LocalDate, boolean>;
}

interface PlannedDays {
  /** Empty while there is a `pendingQuery`. */
  days: PlannedDay[];
  /** A query that has no data yet. */
  pendingQuery: UseQueryResult | undefined;
}

/** The working days of a week that have not passed, with the user's desks and the free ones. */
export function usePlannedDays({ building, weekStart, deskId, selection }: PlannedDaysOptions): PlannedDays {
  const now = useNow();
  const bookingsQuery = useBookings();
  const today = getLocalDate(now, building.timezone);
  const dates = listWorkingDays(weekStart).filter((date) => date >= today);
  const dayQueries = useQueries({
    queries: dates.map((date) =>
      createSuggestionsQuery({
        buildingId: building.id,
        type: 'desk',
        ...getWholeDayRange(date, building.timezone),
        nearSpaceId: deskId,
        limit: 5,
      }),
    ),
  });

  const pendingQuery = [bookingsQuery, ...dayQueries].find(({ data }) => data === undefined);
  if (pendingQuery) return { days: [], pendingQuery };

  const days = dates.map((date, index) => {
    const bookings = listDeskBookings(bookingsQuery.data ?? [], date, now);
    const { items = [], freeCount = 0 } = dayQueries[index]?.data ?? {};
    return {
      date,
      bookings,
      suggestions: items,
      freeCount,
      isSelected: selection[date] ?? bookings.length > 0,
    };
  });
  return { days, pendingQuery };
}
