import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { completeBooking } from '@/components/booking/completeBooking';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { useCreateBooking } from '@/hooks/useBookingMutations';
import { useBooking } from '@/hooks/useBookings';
import { useTextContext } from '@/hooks/useTextContext';
import { canCheckInAtOnce, getRequestTimes } from '@/lib/bookingRequest';
import { addMinutes, getLaterInstant } from '@/lib/buildingTime';
import { clearBlockedExtension, useBlockedExtensionStore } from '@/stores/blockedExtensionStore';
import type { Schemas } from '@/types/api';

import { defaultDurationMinutes, DurationChips } from './DurationChips';
import { NearbySpaces } from './NearbySpaces';

function FollowUpRooms({ meeting }: { meeting: Schemas['Booking'] }): ReactElement {
  const { t, formatter, now } = useTextContext(meeting.space.timezone);
  const { mutate, isPending } = useCreateBooking();
  const [durationMinutes, setDurationMinutes] = useState(defaultDurationMinutes);
  const start = getLaterInstant(meeting.end, now);
  const period = { space: meeting.space, start, end: addMinutes(start, durationMinutes) };

  function finishBooking(booking: Schemas['Booking']): void {
    clearBlockedExtension();
    completeBooking(booking);
  }

  function bookRoom({ id: spaceId }: Schemas['SpaceSummary']): void {
    const checkIn = canCheckInAtOnce(period, now);
    mutate(
      { spaceId, title: meeting.title, ...getRequestTimes(period), checkIn },
      { onSuccess: finishBooking },
    );
  }

  return (
    <>
      <View>
        <SectionHeader title={t('suggestions.extension.continueAt', { time: formatter.formatTime(start) })} />
        <DurationChips value={durationMinutes} onChange={setDurationMinutes} />
      </View>
      <NearbySpaces
        period={period}
        actionLabel={t('suggestions.book')}
        disabled={isPending}
        onSelect={bookRoom}
      />
    </>
  );
}

function BlockedExtensionSheet({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(bookingId);
  return (
    <Sheet
      isOpen
      onClose={clearBlockedExtension}
      leading={<IconTile icon={TimerOff} tone="booked" />}
      title={t('errors.extension_blocked')}
    >
      <QueryView query={query}>{(meeting) => <FollowUpRooms meeting={meeting} />}</QueryView>
      <Button
        label={t('suggestions.extension.decline')}
        variant="secondary"
        onPress={clearBlockedExtension}
      />
    </Sheet>
  );
}

/** Offers another room after a blocked extension, on whichever screen or notification it was requested. */
export function BlockedExtensionHost(): ReactElement | null {
  const bookingId = useBlockedExtensionStore((state) => state.bookingId);
  return bookingId ? <BlockedExtensionSheet bookingId={bookingId} /> : null;
}
