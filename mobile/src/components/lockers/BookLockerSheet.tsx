import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingSummary } from '@/components/booking/BookingSummary';
import { showSpaceOnMap } from '@/components/map/mapNavigation';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useCreateBooking } from '@/hooks/useBookingMutations';
import { getRequestPeriod } from '@/lib/bookingRequest';
import type { LocalDate } from '@/lib/buildingTime';
import { hasErrorCode } from '@/services/apiError';
import { invalidateByEvents } from '@/services/eventInvalidation';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

interface BookLockerSheetProps {
  space: Schemas['SpaceSummary'];
  date: LocalDate;
  onClose: () => void;
}

export function BookLockerSheet({ space, date, onClose }: BookLockerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: createBooking, isPending } = useCreateBooking(['booking_conflict']);

  function handleSuccess(): void {
    showToast({ message: t('booking.confirm.saved', { name: space.name }), tone: 'success' });
    onClose();
  }

  function handleError(error: Error): void {
    if (!hasErrorCode(error, 'booking_conflict')) return;
    showToast({ message: t('lockers.justTaken'), tone: 'error' });
    void invalidateByEvents({ type: 'floorChanged', floorId: space.floorId });
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('lockers.confirmTitle', { name: space.name })}
      message={t('lockers.confirmMessage')}
      confirmLabel={t('lockers.confirm')}
      isLoading={isPending}
      onConfirm={() =>
        createBooking({ spaceId: space.id, date }, { onSuccess: handleSuccess, onError: handleError })
      }
    >
      <BookingSummary period={getRequestPeriod(space, { date })} onPressSpace={() => showSpaceOnMap(space)} />
    </ConfirmSheet>
  );
}
