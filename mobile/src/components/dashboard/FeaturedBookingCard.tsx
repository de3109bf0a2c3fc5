import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BookingActionButton } from '@/components/booking/BookingActionButton';
import { openBookingDetail } from '@/components/booking/bookingNavigation';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { showBookingOnMap } from '@/components/map/mapNavigation';
import { Button } from '@/components/ui/Button';
import { GradientFill } from '@/components/ui/GradientFill';
import { Text } from '@/components/ui/Text';
import { useTextContext } from '@/hooks/useTextContext';
import { getBookingActions, getExpectedArrival } from '@/lib/bookingStatus';
import { formatCheckInHint, formatCountdown, getBookingTitle } from '@/lib/bookingText';
import { isBefore } from '@/lib/buildingTime';
import { preventDetailBreaks } from '@/lib/text';
import { shadows } from '@/theme/colors';
import type { Schemas } from '@/types/api';

import { useBookingDetailLine } from './useBookingDetailLine';

const buttonLayout = { size: 'medium', className: 'grow' } as const;

/** The current or next booking, with the two actions that matter most now. */
export function FeaturedBookingCard({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const textContext = useTextContext(booking.space.timezone);
  const { t, now } = textContext;
  const detailLine = useBookingDetailLine(booking);
  const isEarly = isBefore(now, getExpectedArrival(booking));
  const actions = getBookingActions(booking, now).filter((action) => !(action === 'runningLate' && isEarly));
  // A whole-day desk shows no times, so only the hint tells when it is released.
  const hint =
    actions.length === 0 || booking.arrivalAt ? formatCheckInHint(booking, textContext) : undefined;

  return (
    <View className="rounded-card" style={shadows.accent}>
      <GradientFill radius="card" />
      <Pressable
        role="button"
        onPress={() => openBookingDetail(booking.id)}
        className="gap-0.5 p-4 pb-3 active:opacity-80"
      >
        <View className="mb-1 flex-row items-center justify-between gap-2">
          <Text variant="control" tone="on-accent" className="shrink">
            {formatCountdown(booking, textContext)}
          </Text>
          <BookingStatusBadge booking={booking} tone="onAccent" />
        </View>
        <Text variant="title" tone="on-accent" numberOfLines={2}>
          {getBookingTitle(booking)}
        </Text>
        <Text tone="on-accent">{preventDetailBreaks(detailLine)}</Text>
        {hint ? <Text tone="on-accent">{hint}</Text> : null}
      </Pressable>
      <View className="flex-row flex-wrap gap-2.5 px-4 pb-4">
        {actions.map((action, index) => (
          <BookingActionButton
            key={action}
            {...buttonLayout}
            action={action}
            booking={booking}
            variant={index === 0 ? 'onAccent' : 'onAccentMuted'}
          />
        ))}
        {actions.length < 2 && (
          <Button
            {...buttonLayout}
            label={t('common.showOnMap')}
            icon={MapPin}
            variant="onAccentMuted"
            onPress={() => showBookingOnMap(booking)}
          />
        )}
      </View>
    </View>
  );
}
