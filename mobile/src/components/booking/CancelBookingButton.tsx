import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigation/ScreenHeader';
import { CancelScopeChoice, type CancelScope } from '@/components/series/CancelScopeChoice';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useCancelBooking } from '@/hooks/useBookingMutations';
import { useCancelFollowingBookings } from '@/hooks/useBookingSeries';
import { useNow } from '@/hooks/useNow';
import { isActiveBooking } from '@/lib/bookingStatus';
import type { Schemas } from '@/types/api';

/** Stays mounted after the cancellation, because a mutation calls back only a mounted caller. */
export function CancelBookingButton({ booking }: { booking: Schemas['Booking'] }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const cancellations = { single: useCancelBooking(booking), following: useCancelFollowingBookings(booking) };
  const [scope, setScope] = useState<CancelScope>('single');
  const { mutate, isPending } = cancellations[scope];
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isActiveBooking(booking, now)) return null;

  return (
    <>
      <Button
        label={t('booking.cancel.action')}
        variant="dangerText"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={CalendarX}
        isDestructive
        title={t('booking.cancel.title')}
        message={t('booking.cancel.message', { name: booking.space.name })}
        confirmLabel={t('booking.cancel.confirm')}
        cancelLabel={t('booking.cancel.keep')}
        isLoading={isPending}
        onConfirm={() => mutate(undefined, { onSuccess: navigateBack })}
      >
        {booking.seriesId ? <CancelScopeChoice value={scope} onSelect={setScope} /> : null}
      </ConfirmSheet>
    </>
  );
}
