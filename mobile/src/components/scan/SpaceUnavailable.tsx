import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { openLockers } from '@/components/lockers/lockerNavigation';
import { showSpaceTypeOnMap } from '@/components/map/mapNavigation';
import { Button } from '@/components/ui/Button';
import { useTextContext } from '@/hooks/useTextContext';
import type { TextContext } from '@/lib/textContext';
import { updateMap } from '@/stores/mapStore';
import { updatePreferences } from '@/stores/preferencesStore';
import { endScan } from '@/stores/scanStore';
import type { Schemas } from '@/types/api';

import { ScanAgainButton } from './ScanButtons';
import { ScanMessage } from './ScanMessage';
import { finishScan } from './scanSteps';

type ScanResult = Schemas['ScanResult'];

function formatReason(
  { outcome, space: { name, type }, booking, busyFrom, busyUntil }: ScanResult,
  { t, formatter: { formatTime } }: TextContext,
): { title: string; message: string } {
  if (booking) {
    const times = { start: formatTime(booking.start), time: formatTime(booking.checkInOpensAt) };
    return { title: t('scan.early.title'), message: t('scan.early.mustWait', { name, ...times }) };
  }
  if (busyUntil) {
    const message = t(type === 'room' ? 'scan.taken.untilTime' : 'scan.taken.today', {
      time: formatTime(busyUntil),
    });
    return { title: t('scan.taken.title', { name }), message };
  }
  if (busyFrom) {
    const title = t('scan.bookedLater.title', { name, time: formatTime(busyFrom) });
    return { title, message: t(type === 'room' ? 'scan.bookedLater.room' : 'scan.bookedLater.desk') };
  }
  return {
    title: name,
    message: t(outcome === 'lockerLimit' ? 'scan.lockerLimit' : 'errors.space_not_bookable'),
  };
}

function showAlternatives({ type, floorId, buildingId }: Schemas['SpaceSummary']): void {
  if (type === 'locker') {
    finishScan();
    openLockers();
    return;
  }
  endScan();
  updatePreferences({ buildingId });
  updateMap({ floorId });
  showSpaceTypeOnMap(type);
}

/** Says why the user cannot use the scanned space now, and leads to the others of its type. */
export function SpaceUnavailable(result: ScanResult): ReactElement {
  const { space, outcome } = result;
  const textContext = useTextContext(space.timezone);
  const isEarly = outcome === 'tooEarly';

  return (
    <ScanMessage
      icon={isEarly ? Clock : CalendarX}
      tone={isEarly ? 'mine' : 'booked'}
      {...formatReason(result, textContext)}
    >
      <Button label={textContext.t(`scan.findOther.${space.type}`)} onPress={() => showAlternatives(space)} />
      <ScanAgainButton />
    </ScanMessage>
  );
}
