import { useFormikContext } from 'formik';
import Coffee from 'lucide-react-native/icons/coffee';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openDraftExtras } from '@/components/extras/extraNavigation';
import { Button } from '@/components/ui/Button';
import { SheetFooter } from '@/components/ui/SheetContent';
import { openDraftVisitors } from '@/components/visitors/visitorNavigation';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useSpaceTimeline } from '@/hooks/useSpaces';
import {
  applyFormValues,
  getDraftFormValues,
  getFormPeriod,
  getInitialFormValues,
  type BookingFormValues,
} from '@/lib/bookingForm';
import type { BookingDraft } from '@/lib/bookingRequest';
import { getLocalDate, type TimeRange } from '@/lib/buildingTime';
import { getBookingDraft } from '@/stores/bookingDraftStore';
import type { Schemas } from '@/types/api';

import { BookingFields } from './BookingFields';
import { BookingFormProvider } from './BookingFormProvider';
import { openBookingConfirmation } from './bookingNavigation';
import { DraftStepButton } from './DraftStepButton';
import { TakenTimeNotice } from './TakenTimeNotice';

interface BookingFormProps {
  space: Schemas['SpaceSummary'];
  initialRange: TimeRange;
  /** Reports the times that the fields describe, at first and after each change. */
  onRangeChange: (range: TimeRange) => void;
}

/** The draft that the user returns to from a later step, which unmounted the form. */
function useResumedDraft(spaceId: string): BookingDraft | null {
  const [draft] = useState(getBookingDraft);
  return draft?.space.id === spaceId ? draft : null;
}

function RangeReporter({ space, onRangeChange }: Omit<BookingFormProps, 'initialRange'>): null {
  const { start, end } = getFormPeriod(space, useFormikContext<BookingFormValues>().values);
  const startMs = new Date(start).getTime();
  const endMs = new Date(end).getTime();
  useEffect(() => {
    onRangeChange({ start: new Date(startMs), end: new Date(endMs) });
  }, [startMs, endMs, onRangeChange]);
  return null;
}

/** Starts a booking of `space` and leads to the confirmation. */
export function BookingForm({ space, initialRange, onRangeChange }: BookingFormProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { data: user } = useMe();
  const resumedDraft = useResumedDraft(space.id);
  const { data: busyIntervals = [] } = useSpaceTimeline(
    space,
    getLocalDate(initialRange.start, space.timezone),
  );
  if (!user) return null;

  const draft = resumedDraft ?? { space, request: { spaceId: space.id } };
  const initialValues = resumedDraft
    ? getDraftFormValues(resumedDraft)
    : getInitialFormValues(space, initialRange, user.defaultArrivalTime, now, busyIntervals);

  return (
    <BookingFormProvider
      space={space}
      initialValues={initialValues}
      onSubmit={(values) => openBookingConfirmation(applyFormValues(draft, values))}
    >
      {({ submitForm }) => (
        <View className="gap-3">
          <RangeReporter space={space} onRangeChange={onRangeChange} />
          <BookingFields space={space} />
          <TakenTimeNotice space={space} />
          {space.type === 'room' && (
            <View className="flex-row flex-wrap gap-2">
              <DraftStepButton label={t('extras.add')} icon={Coffee} draft={draft} onOpen={openDraftExtras} />
              <DraftStepButton
                label={t('visitors.add')}
                icon={UserPlus}
                draft={draft}
                onOpen={openDraftVisitors}
              />
            </View>
          )}
          <SheetFooter>
            <Button label={t('booking.form.submit')} onPress={() => void submitForm()} />
          </SheetFooter>
        </View>
      )}
    </BookingFormProvider>
  );
}
