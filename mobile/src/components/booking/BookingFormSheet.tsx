import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { BookingFormValues } from '@/lib/bookingForm';
import type { Schemas } from '@/types/api';

import { BookingFields } from './BookingFields';
import { BookingFormProvider } from './BookingFormProvider';

interface BookingFormSheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  space: Schemas['SpaceSummary'];
  initialValues: BookingFormValues;
  isStartLocked?: boolean;
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit: (values: BookingFormValues) => void;
}

/** The booking fields in a sheet. `children` render above them, inside the form's context. */
export function BookingFormSheet({
  space,
  initialValues,
  isStartLocked,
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
            <BookingFields space={space} isStartLocked={isStartLocked} />
            <Button label={submitLabel} isLoading={isSubmitting} onPress={() => void submitForm()} />
          </>
        )}
      </BookingFormProvider>
    </Sheet>
  );
}
