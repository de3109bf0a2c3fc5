import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { SpaceTimeline } from '@/components/space/SpaceTimeline';
import { getFormPeriod, type BookingFormValues } from '@/lib/bookingForm';
import type { Schemas } from '@/types/api';

/** The timeline of `space` for the times in the enclosing booking form. */
export function FormTimeline({ space }: { space: Schemas['SpaceSummary'] }): ReactElement {
  const { start, end } = getFormPeriod(space, useFormikContext<BookingFormValues>().values);
  return <SpaceTimeline space={space} selectedRange={{ start: new Date(start), end: new Date(end) }} />;
}
