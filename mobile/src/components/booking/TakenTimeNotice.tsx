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

/** Warns when a new booking's times overlap a known one. It blocks nothing: a conflict offers alternatives. */
export function TakenTimeNotice({ space }: { space: Schemas['SpaceSummary'] }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { values, isValid } = useFormikContext<BookingFormValues>();
  const { data: entries = [] } = useSpaceTimeline(space, values.date);
  const { start, end } = getFormPeriod(space, values);
  const range = { start: getLaterInstant(start, now), end };
  if (!isValid || !entries.some((entry) => hasOverlap(entry, range))) return null;
  return <Notice tone="booked" icon={CalendarX} message={t('booking.form.taken')} />;
}
