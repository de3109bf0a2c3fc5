import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useUpdateBooking } from '@/hooks/useBookingMutations';
import { useTextContext } from '@/hooks/useTextContext';
import { getDelayedPeriod, getRequestTimes, type BookingPeriod } from '@/lib/bookingRequest';
import { getExpectedArrival } from '@/lib/bookingStatus';
import { formatPeriod } from '@/lib/bookingText';
import { isBefore } from '@/lib/buildingTime';
import type { Schemas } from '@/types/api';

const delayOptionsMinutes = [15, 30, 60];

interface RunningLateSheetProps {
  booking: Schemas['Booking'];
  isOpen: boolean;
  onClose: () => void;
}

export function RunningLateSheet({ booking, isOpen, onClose }: RunningLateSheetProps): ReactElement {
  const textContext = useTextContext(booking.space.timezone);
  const { t, formatter, now } = textContext;
  const { mutate: updateBooking, isPending } = useUpdateBooking(booking);
  const options = delayOptionsMinutes
    .map((delayMinutes) => ({ delayMinutes, period: getDelayedPeriod(booking, delayMinutes, now) }))
    .filter(({ period }) => isBefore(getExpectedArrival(period), period.end));

  // The sheet stays open after a refusal, so that the user can choose another time.
  function postponeBooking(period: BookingPeriod): void {
    if (!isPending) updateBooking(getRequestTimes(period), { onSuccess: onClose });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('booking.runningLate.action')}
      subtitle={t('booking.runningLate.message')}
    >
      <ListGroup>
        {options.map(({ delayMinutes, period }) => (
          <ListRow
            key={delayMinutes}
            icon={Clock}
            title={t('booking.runningLate.option', { duration: formatter.formatDuration(delayMinutes) })}
            subtitle={
              period.arrivalAt
                ? t('booking.runningLate.arrival', { time: formatter.formatTime(period.arrivalAt) })
                : formatPeriod(period, textContext)
            }
            onPress={() => postponeBooking(period)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
