import { useFormikContext } from 'formik';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import { useSpaceTimeline } from '@/hooks/useSpaces';
import { getFormPeriod, type BookingFormValues } from '@/lib/bookingForm';
import { getLaterInstant, hasOverlap } from '@/lib/buildingTime';
import type { Schemas } from '@/types/api';

interface TakenTimeNoticeProps {
  space: Schemas['SpaceSummary'];
  /** The booking that the form changes, which cannot overlap itself. */
  editedBooking?: Schemas['Booking'];
}

/** Warns when the form's times overlap a known booking. It blocks nothing: a conflict offers alternatives. */
export function TakenTimeNotice({ space, editedBooking }: TakenTimeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { values, isValid } = useFormikContext<BookingFormValues>();
  const { data: entries = [] } = useSpaceTimeline(space, values.date);
  const { start, end } = getFormPeriod(space, values);
  const range = { start: getLaterInstant(start, now), end };
  // Entries from the map's cache have no `bookingId`, and no two of a space share a start.
  const isTaken = entries.some((entry) => entry.start !== editedBooking?.start && hasOverlap(entry, range));
  if (!isValid || !isTaken) return null;
  return <Notice tone="booked" icon={CalendarX} message={t('booking.form.taken')} />;
}
