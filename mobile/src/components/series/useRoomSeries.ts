import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { moveMapToBooking } from '@/components/map/mapNavigation';
import { useSaveSeries, useSeriesPreview } from '@/hooks/useBookingSeries';
import { useNow } from '@/hooks/useNow';
import { canCheckInAtOnce, getRequestPeriod, type BookingDraft } from '@/lib/bookingRequest';
import { clearBookingDraft } from '@/stores/bookingDraftStore';
import type { Schemas } from '@/types/api';

type SeriesItem = Schemas['SeriesItem'];

export interface RoomSeries {
  weekCount: number;
  setWeekCount: (weekCount: number) => void;
  isRepeating: boolean;
  preview: UseQueryResult<SeriesItem[]>;
  saveSeries: () => void;
  isSaving: boolean;
  /** Undefined until the series is saved. */
  results: SeriesItem[] | undefined;
}

function finishSeries(items: SeriesItem[]): void {
  const firstBooking = items.find(({ booking }) => booking)?.booking;
  if (firstBooking) moveMapToBooking(firstBooking);
  clearBookingDraft();
}

/** Previews and saves the weekly repetition of a room's draft. */
export function useRoomSeries({ space, request }: BookingDraft): RoomSeries {
  const now = useNow();
  const [weekCount, setWeekCount] = useState(1);
  const { mutate, isIdle, isPending: isSaving, data: results } = useSaveSeries();
  const isRepeating = weekCount > 1;
  // After a save whose reply was lost, a new preview would list the user's own bookings as clashes.
  const preview = useSeriesPreview(isRepeating && !results ? { items: [request], weekCount } : undefined, {
    allowsRefetch: isIdle,
  });

  function saveSeries(): void {
    const checkIn = canCheckInAtOnce(getRequestPeriod(space, request), now);
    mutate({ items: [{ ...request, checkIn }], weekCount }, { onSuccess: finishSeries });
  }

  return { weekCount, setWeekCount, isRepeating, preview, saveSeries, isSaving, results };
}
