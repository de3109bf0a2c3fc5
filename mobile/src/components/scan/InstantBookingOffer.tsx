import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SecondDeskNotice } from '@/components/booking/SecondDeskNotice';
import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useCreateBooking } from '@/hooks/useBookingMutations';
import { useBookings } from '@/hooks/useBookings';
import { useTextContext } from '@/hooks/useTextContext';
import { getRequestTimes } from '@/lib/bookingRequest';
import { getMinutesBetween } from '@/lib/buildingTime';
import { findMissedBooking, listOfferEnds } from '@/lib/scanOffer';
import type { Schemas } from '@/types/api';

import { CheckedIn } from './CheckedIn';
import { ScanAgainButton } from './ScanButtons';
import { ScanMessage } from './ScanMessage';
import { createConflictHandler } from './scanSteps';

export interface OfferProps extends Pick<Schemas['ScanResult'], 'space' | 'busyFrom'> {
  offer: Schemas['ScanOffer'];
  onStale: () => void;
}

export function InstantBookingOffer({ space, offer, busyFrom, onStale }: OfferProps): ReactElement {
  const { t, formatter, now } = useTextContext(space.timezone);
  const { mutate: createBooking, data: booking, isPending } = useCreateBooking();
  const { data: bookings = [] } = useBookings();
  const [chosenEnd, setChosenEnd] = useState<string>();
  if (booking) return <CheckedIn booking={booking} />;

  const missedBooking = findMissedBooking(bookings, space.id, now);
  const ends = listOfferEnds(offer, missedBooking);
  const latestEnd = ends.at(-1) ?? offer.start;
  const end = chosenEnd ?? latestEnd;
  const period = { space, start: offer.start, end };

  function formatMessage(): string {
    if (missedBooking) {
      const time = formatter.formatTime(missedBooking.checkInClosesAt);
      return t(space.type === 'room' ? 'scan.free.releasedRoom' : 'scan.free.releasedDesk', { time });
    }
    if (space.type !== 'room') return t('scan.free.untilEndOfDay');
    if (!busyFrom) return t('scan.free.restOfDay');
    return t('scan.free.untilNextBooking', { time: formatter.formatTime(busyFrom) });
  }

  function formatOption(option: string): string {
    return option === latestEnd
      ? t('scan.free.until', { time: formatter.formatTime(option) })
      : formatter.formatDuration(getMinutesBetween(offer.start, option));
  }

  function bookSpace(): void {
    const request = {
      spaceId: space.id,
      title: missedBooking?.title,
      replacesBookingId: missedBooking?.id,
      checkIn: true,
      ...getRequestTimes(period),
    };
    createBooking(request, { onError: createConflictHandler(onStale) });
  }

  return (
    <ScanMessage
      icon={spaceTypeIcons[space.type]}
      tone="free"
      title={t('scan.free.title', { name: space.name })}
      message={formatMessage()}
    >
      {space.type === 'room' && (
        <View className="flex-row flex-wrap justify-center gap-x-2">
          {ends.map((option) => (
            <Chip
              key={option}
              label={formatOption(option)}
              isSelected={option === end}
              onPress={() => setChosenEnd(option)}
            />
          ))}
        </View>
      )}
      <SecondDeskNotice period={period} />
      <Button
        className="mt-1.5"
        label={t(space.type === 'locker' ? 'lockers.confirm' : 'booking.confirm.submitAndCheckIn')}
        isLoading={isPending}
        onPress={bookSpace}
      />
      <ScanAgainButton label={t('scan.notNow')} />
    </ScanMessage>
  );
}
