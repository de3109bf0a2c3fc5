import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useUpdateBooking } from '@/hooks/useBookingMutations';
import { useNow } from '@/hooks/useNow';
import { getChangedFields, toFormValues, type BookingFormValues } from '@/lib/bookingForm';
import { isEditableBooking } from '@/lib/bookingStatus';
import type { Schemas } from '@/types/api';

import { BookingFormSheet } from './BookingFormSheet';

export function EditBookingButton({ booking }: { booking: Schemas['Booking'] }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { mutate, isPending } = useUpdateBooking(booking);
  // The values when the sheet opened; null while it is closed.
  const [initialValues, setInitialValues] = useState<BookingFormValues | null>(null);
  if (!isEditableBooking(booking, now)) return null;

  function closeSheet(): void {
    setInitialValues(null);
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('booking.edit.title')}
        onPress={() => setInitialValues(toFormValues(booking))}
      />
      {initialValues && (
        <BookingFormSheet
          isOpen
          onClose={closeSheet}
          title={t('booking.edit.title')}
          subtitle={booking.space.name}
          space={booking.space}
          initialValues={initialValues}
          editedBooking={booking}
          submitLabel={t('common.save')}
          isSubmitting={isPending}
          onSubmit={(values) =>
            mutate(getChangedFields(booking.space, initialValues, values), { onSuccess: closeSheet })
          }
        />
      )}
    </>
  );
}
