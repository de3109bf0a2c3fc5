import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useCancelBookingAsManager } from '@/hooks/useBookingMutations';

interface TimelineCancelButtonProps {
  bookingId: string;
  /** The formatted times of the booking. */
  time: string;
}

/** For managers: cancels another user's booking. */
export function TimelineCancelButton({ bookingId, time }: TimelineCancelButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useCancelBookingAsManager(bookingId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon={CalendarX}
        variant="plain"
        tone="booked"
        label={t('spaceManagement.cancelBooking.action', { time })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={CalendarX}
        isDestructive
        title={t('booking.cancel.title')}
        message={t('spaceManagement.cancelBooking.message', { time })}
        confirmLabel={t('booking.cancel.confirm')}
        cancelLabel={t('booking.cancel.keep')}
        isLoading={isPending}
        onConfirm={() => mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
      />
    </>
  );
}
