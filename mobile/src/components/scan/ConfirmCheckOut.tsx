import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCheckOut } from '@/hooks/useBookingMutations';
import { getCheckOutKeyPrefix } from '@/lib/bookingText';
import type { Schemas } from '@/types/api';

import { ScanMessage } from './ScanMessage';
import { createConflictHandler, finishScan } from './scanSteps';

interface ConfirmCheckOutProps {
  booking: Schemas['Booking'];
  onStale: () => void;
}

export function ConfirmCheckOut({ booking, onStale }: ConfirmCheckOutProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: checkOut, isPending } = useCheckOut(booking);
  const isLocker = booking.space.type === 'locker';
  const keyPrefix = getCheckOutKeyPrefix(booking);

  return (
    <ScanMessage
      icon={LogOut}
      title={t(`${keyPrefix}.title`, { name: booking.space.name })}
      message={t(`${keyPrefix}.message`)}
    >
      <Button
        label={t(`${keyPrefix}.confirm`)}
        isLoading={isPending}
        onPress={() =>
          checkOut(undefined, { onSuccess: finishScan, onError: createConflictHandler(onStale) })
        }
      />
      <Button
        label={t(isLocker ? 'scan.keepLocker' : 'scan.stayCheckedIn')}
        variant="text"
        size="medium"
        onPress={finishScan}
      />
    </ScanMessage>
  );
}
