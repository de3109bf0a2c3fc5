import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useUpdateBooking } from '@/hooks/useBookingMutations';
import { useTextContext } from '@/hooks/useTextContext';
import type { Schemas } from '@/types/api';

import { InstantBookingOffer, type OfferProps } from './InstantBookingOffer';
import { ScanAgainButton } from './ScanButtons';
import { ScanMessage } from './ScanMessage';
import { createConflictHandler } from './scanSteps';

export function EarlyStartOffer({
  booking,
  ...offerProps
}: OfferProps & { booking: Schemas['Booking'] }): ReactElement {
  const { space, offer, onStale } = offerProps;
  const { t, formatter } = useTextContext(space.timezone);
  const { mutate: updateBooking, isPending } = useUpdateBooking(booking);
  const [isBookingSeparately, setIsBookingSeparately] = useState(false);
  if (isBookingSeparately) return <InstantBookingOffer {...offerProps} />;

  // The move opens the check-in window, so resolving the scan again checks in.
  function startNow(): void {
    updateBooking({ start: offer.start }, { onSuccess: onStale, onError: createConflictHandler(onStale) });
  }

  return (
    <ScanMessage
      icon={Clock}
      tone="mine"
      title={t('scan.early.title')}
      message={t('scan.early.canStart', { name: space.name, time: formatter.formatTime(booking.start) })}
    >
      <Button label={t('scan.early.startNow')} isLoading={isPending} onPress={startNow} />
      {offer.ends.length > 0 && (
        <Button
          className="mt-1"
          label={t('scan.early.bookSeparately')}
          variant="secondary"
          onPress={() => setIsBookingSeparately(true)}
        />
      )}
      <ScanAgainButton label={t('scan.notNow')} />
    </ScanMessage>
  );
}
