import { useFormikContext } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import {
  applyFormValues,
  getDraftFormValues,
  getInitialFormValues,
  type BookingFormValues,
} from '@/lib/bookingForm';
import type { BookingDraft } from '@/lib/bookingRequest';
import type { LocalDate, TimeRange } from '@/lib/buildingTime';
import { clearBookingDraft, getBookingDraft } from '@/stores/bookingDraftStore';
import type { Schemas } from '@/types/api';

import { BookingFields } from './BookingFields';
import { BookingFormProvider } from './BookingFormProvider';
import { openBookingConfirmation } from './bookingNavigation';

interface BookingFormProps {
  space: Schemas['SpaceSummary'];
  initialWindow: TimeRange;
  /** Reports the form's date, at first and after each change. */
  onDateChange: (date: LocalDate) => void;
}

/**
 * The draft that the user returns to from a later step. Submitting stores a new draft, so one
 * that is still stored when the form unmounts was abandoned.
 */
function useResumedDraft(spaceId: string): BookingDraft | null {
  const [draft] = useState(() => (getBookingDraft()?.space.id === spaceId ? getBookingDraft() : null));

  useEffect(
    () => () => {
      if (getBookingDraft() === draft) clearBookingDraft();
    },
    [draft],
  );

  return draft;
}

function DateReporter({ onDateChange }: Pick<BookingFormProps, 'onDateChange'>): null {
  const { date } = useFormikContext<BookingFormValues>().values;
  useEffect(() => {
    onDateChange(date);
  }, [date, onDateChange]);
  return null;
}

/** Starts a booking of `space` and leads to the confirmation. */
export function BookingForm({ space, initialWindow, onDateChange }: BookingFormProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { data: user } = useMe();
  const resumedDraft = useResumedDraft(space.id);
  if (!user) return null;

  const draft = resumedDraft ?? { space, request: { spaceId: space.id } };
  const initialValues = resumedDraft
    ? getDraftFormValues(resumedDraft)
    : getInitialFormValues(space, initialWindow, user.defaultArrivalTime, now);

  return (
    <BookingFormProvider
      space={space}
      initialValues={initialValues}
      onSubmit={(values) => openBookingConfirmation(applyFormValues(draft, values))}
    >
      {({ submitForm }) => (
        <View className="gap-3">
          <DateReporter onDateChange={onDateChange} />
          <BookingFields space={space} />
          <Button label={t('booking.form.submit')} onPress={() => void submitForm()} />
        </View>
      )}
    </BookingFormProvider>
  );
}
