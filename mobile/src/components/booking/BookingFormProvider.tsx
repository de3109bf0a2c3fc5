import { Formik, type FormikConfig } from 'formik';
import type { ReactElement } from 'react';

import { useNow } from '@/hooks/useNow';
import { createBookingFormSchema, type BookingFormValues } from '@/lib/bookingForm';
import type { Schemas } from '@/types/api';

interface BookingFormProviderProps extends Pick<
  FormikConfig<BookingFormValues>,
  'initialValues' | 'children'
> {
  space: Schemas['SpaceSummary'];
  onSubmit: (values: BookingFormValues) => void;
}

/** A Formik form that validates the rules for `space`. */
export function BookingFormProvider({ space, ...formikProps }: BookingFormProviderProps): ReactElement {
  const now = useNow();
  return (
    <Formik
      {...formikProps}
      validationSchema={createBookingFormSchema(space, formikProps.initialValues, now)}
    />
  );
}
