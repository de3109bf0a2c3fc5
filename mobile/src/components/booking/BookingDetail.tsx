import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BookingExtras } from '@/components/extras/BookingExtras';
import { LockerPrompt } from '@/components/lockers/LockerPrompt';
import { showBookingOnMap } from '@/components/map/mapNavigation';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { BookingVisitors } from '@/components/visitors/BookingVisitors';
import { useTextContext } from '@/hooks/useTextContext';
import { getEffectiveStatus } from '@/lib/bookingStatus';
import { formatCheckInHint, formatCountdown, getBookingTitle } from '@/lib/bookingText';
import type { Schemas } from '@/types/api';

import { BookingStatusBadge } from './BookingStatusBadge';
import { BookingSummary } from './BookingSummary';

export function BookingDetail({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const textContext = useTextContext(booking.space.timezone);
  const isMeetingCheckedIn =
    booking.space.type === 'room' && getEffectiveStatus(booking, textContext.now) === 'checkedIn';
  const hint = isMeetingCheckedIn
    ? formatCountdown(booking, textContext)
    : formatCheckInHint(booking, textContext);

  return (
    <>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="title" role="heading" className="shrink">
            {getBookingTitle(booking)}
          </Text>
          <BookingStatusBadge booking={booking} />
        </View>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <BookingSummary period={booking} onPressSpace={() => showBookingOnMap(booking)} />
      {booking.seriesId ? <Notice icon={Repeat} message={textContext.t('series.partOfSeries')} /> : null}
      {booking.space.type === 'room' && <BookingExtras booking={booking} />}
      <BookingVisitors booking={booking} />
      <LockerPrompt booking={booking} />
    </>
  );
}
