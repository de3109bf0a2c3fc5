import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { moveMapToBooking } from '@/components/map/mapNavigation';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { useSaveSeries, useSeriesPreview } from '@/hooks/useBookingSeries';
import { useNow } from '@/hooks/useNow';
import { canCheckInAtOnce, getRequestPeriod, type BookingDraft } from '@/lib/bookingRequest';
import { clearBookingDraft } from '@/stores/bookingDraftStore';
import type { Schemas } from '@/types/api';

import { RepeatChip } from './RepeatChip';
import { SeriesPreview } from './SeriesPreview';
import { SeriesResult } from './SeriesResult';

interface RoomRepeat {
  /** The repeat choice and its clashes. Null unless the draft is for a room. */
  section: ReactElement | null;
  /** Replaces the confirm buttons while the booking repeats. */
  submitButton: ReactElement | null;
  /** Replaces the screen once the series is saved. */
  resultScreen: ReactElement | null;
}

function finishSeries(items: Schemas['SeriesItem'][]): void {
  const firstBooking = items.find(({ booking }) => booking)?.booking;
  if (firstBooking) moveMapToBooking(firstBooking);
  clearBookingDraft();
}

/** The parts that let the confirmation of `draft` repeat it weekly. */
export function useRoomRepeat({ space, request }: BookingDraft): RoomRepeat {
  const { t } = useTranslation();
  const now = useNow();
  const [weekCount, setWeekCount] = useState(1);
  const { mutate, isIdle, isPending, data: results } = useSaveSeries();
  const isRepeating = weekCount > 1;
  // After a save whose reply was lost, a new preview would list the user's own bookings as clashes.
  const preview = useSeriesPreview(isRepeating && !results ? { items: [request], weekCount } : undefined, {
    allowsRefetch: isIdle,
  });
  const count = preview.data?.filter(({ booking }) => booking).length ?? weekCount;

  function saveSeries(): void {
    const checkIn = canCheckInAtOnce(getRequestPeriod(space, request), now);
    mutate({ items: [{ ...request, checkIn }], weekCount }, { onSuccess: finishSeries });
  }

  return {
    section:
      space.type === 'room' ? (
        <>
          <ChipRow isWrapping>
            <RepeatChip weekCount={weekCount} onChange={setWeekCount} />
          </ChipRow>
          {isRepeating && <SeriesPreview query={preview} space={space} />}
        </>
      ) : null,
    submitButton: isRepeating ? (
      <Button
        label={t('series.submit', { count })}
        icon={Check}
        isLoading={isPending}
        disabled={!preview.data || count === 0}
        onPress={saveSeries}
      />
    ) : null,
    resultScreen: results ? (
      <SeriesResult title={space.name} timezone={space.timezone} items={results} />
    ) : null,
  };
}
