import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { openLockers } from '@/components/lockers/lockerNavigation';
import { Button } from '@/components/ui/Button';
import { useCanAddLocker } from '@/hooks/useLockers';
import { useTextContext } from '@/hooks/useTextContext';
import type { Schemas } from '@/types/api';

import { ScanMessage } from './ScanMessage';
import { finishScan } from './scanSteps';

export function CheckedIn({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { name, type } = booking.space;
  const { t, formatter } = useTextContext(booking.space.timezone);
  const canAddLocker = useCanAddLocker(booking);

  function showLockers(): void {
    finishScan();
    openLockers(booking.id);
  }

  return (
    <ScanMessage
      icon={Check}
      tone="free"
      title={t(type === 'locker' ? 'scan.checkedIn.lockerTitle' : 'booking.checkIn.done')}
      message={
        type === 'room'
          ? t('scan.checkedIn.untilTime', { name, time: formatter.formatTime(booking.end) })
          : t('scan.checkedIn.untilEndOfDay', { name })
      }
    >
      <Button label={t('common.done')} onPress={finishScan} />
      {canAddLocker && (
        <Button label={t('lockers.bookNearby')} variant="text" size="medium" onPress={showLockers} />
      )}
    </ScanMessage>
  );
}
