import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetFooter } from '@/components/ui/SheetContent';
import type { BookingFormValues } from '@/lib/bookingForm';
import type { Schemas } from '@/types/api';

import { BookingFields } from './BookingFields';
import { BookingFormProvider } from './BookingFormProvider';
import { FormTimeline } from './FormTimeline';
import { TakenTimeNotice } from './TakenTimeNotice';

interface BookingFormSheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  space: Schemas['SpaceSummary'];
  initialValues: BookingFormValues;
  /** Undefined for a booking that is not saved yet. */
  editedBooking?: Schemas['Booking'];
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit: (values: BookingFormValues) => void;
}

/** The booking fields in a sheet. `children` render above them, inside the form's context. */
export function BookingFormSheet({
  space,
  initialValues,
  editedBooking,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
  ...sheetProps
}: BookingFormSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <BookingFormProvider space={space} initialValues={initialValues} onSubmit={onSubmit}>
        {({ submitForm }) => (
          <>
            {children}
            {space.type === 'room' && <FormTimeline space={space} />}
            <BookingFields space={space} isStartLocked={editedBooking?.status === 'checkedIn'} />
            <TakenTimeNotice space={space} editedBooking={editedBooking} />
            <SheetFooter>
              <Button label={submitLabel} isLoading={isSubmitting} onPress={() => void submitForm()} />
            </SheetFooter>
          </>
        )}
      </BookingFormProvider>
    </Sheet>
  );
}
