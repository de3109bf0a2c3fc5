import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingActionButton } from '@/components/booking/BookingActionButton';
import { openBookingDetail } from '@/components/booking/bookingNavigation';
import { Button } from '@/components/ui/Button';
import { SheetFooter } from '@/components/ui/SheetContent';
import { useNow } from '@/hooks/useNow';
import { getBookingActions } from '@/lib/bookingStatus';
import type { Schemas } from '@/types/api';

interface OwnBookingActionsProps {
  booking: Schemas['Booking'];
  onBookAnother: () => void;
}

const secondaryButton = { variant: 'secondary', size: 'medium', className: 'grow' } as const;

/** Replaces the booking form on the sheet of a space that the user has booked. */
export function OwnBookingActions({ booking, onBookAnother }: OwnBookingActionsProps): ReactElement {
  const { t } = useTranslation();
  const [mainAction] = getBookingActions(booking, useNow());
  const detailButton = { label: t('space.ownBooking.view'), onPress: () => openBookingDetail(booking.id) };
  return (
    <View className="flex-row flex-wrap gap-2">
      {mainAction && <Button {...secondaryButton} {...detailButton} />}
      <Button
        {...secondaryButton}
        label={t(
          booking.space.type === 'room' ? 'space.ownBooking.bookOtherTime' : 'space.ownBooking.bookOtherDay',
        )}
        onPress={onBookAnother}
      />
      <SheetFooter>
        {mainAction ? (
          <BookingActionButton action={mainAction} booking={booking} />
        ) : (
          <Button {...detailButton} />
        )}
      </SheetFooter>
    </View>
  );
}
