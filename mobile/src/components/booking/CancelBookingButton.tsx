import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigation/navigateBack';
import { CancelScopeChoice, type CancelScope } from '@/components/series/CancelScopeChoice';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useCancelBooking } from '@/hooks/useBookingMutations';
import { useCancelFollowingBookings } from '@/hooks/useBookingSeries';
import { useNow } from '@/hooks/useNow';
import { isActiveBooking } from '@/lib/bookingStatus';
import { removeCancelledExtras } from '@/lib/extras';
import { countVisitors } from '@/lib/visitorList';
import type { Schemas } from '@/types/api';

/** Stays mounted after the cancellation, because a mutation calls back only a mounted caller. */
export function CancelBookingButton({ booking }: { booking: Schemas['Booking'] }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const cancellations = { single: useCancelBooking(booking), following: useCancelFollowingBookings(booking) };
  const [scope, setScope] = useState<CancelScope>('single');
  const { mutate, isPending } = cancellations[scope];
  if (!isActiveBooking(booking, now)) return null;

  const sentences = [
    t('booking.cancel.message', { name: booking.space.name }),
    removeCancelledExtras(booking.extras).length > 0 && t('booking.cancel.extrasMessage'),
    countVisitors(booking.visitors ?? [], 'expected') > 0 && t('booking.cancel.visitorsMessage'),
  ];

  return (
    <ConfirmButton
      label={t('booking.cancel.action')}
      variant="dangerText"
      size="medium"
      sheet={{
        icon: CalendarX,
        isDestructive: true,
        title: t('booking.cancel.title'),
        message: sentences.filter(Boolean).join(' '),
        confirmLabel: t('booking.cancel.confirm'),
        cancelLabel: t('booking.cancel.keep'),
        isLoading: isPending,
        onConfirm: () => mutate(undefined, { onSuccess: navigateBack }),
        children: booking.seriesId ? <CancelScopeChoice value={scope} onSelect={setScope} /> : null,
      }}
    />
  );
}
