import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftExtras } from '@/components/extras/DraftExtras';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useDiscardGuard } from '@/components/navigation/useDiscardGuard';
import { RepeatChip } from '@/components/series/RepeatChip';
import { SaveSeriesButton } from '@/components/series/SaveSeriesButton';
import { SeriesPreview } from '@/components/series/SeriesPreview';
import { SeriesResult } from '@/components/series/SeriesResult';
import { useRoomSeries } from '@/components/series/useRoomSeries';
import { ConflictSheet } from '@/components/suggestions/ConflictSheet';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { DraftVisitors } from '@/components/visitors/DraftVisitors';
import { useCreateBooking } from '@/hooks/useBookingMutations';
import { applyFormValues, getDraftFormValues } from '@/lib/bookingForm';
import { getRequestPeriod, type BookingDraft } from '@/lib/bookingRequest';
import { getBookingTitle } from '@/lib/bookingText';
import { hasErrorCode } from '@/services/apiError';
import { setBookingDraft } from '@/stores/bookingDraftStore';
import { useMapStore } from '@/stores/mapStore';
import type { Schemas } from '@/types/api';

import { BookingFormSheet } from './BookingFormSheet';
import { BookingSummary } from './BookingSummary';
import { completeBooking } from './completeBooking';
import { ConfirmButtons } from './ConfirmButtons';
import { SecondDeskNotice } from './SecondDeskNotice';

/** Whether going back would lose changes to `draft`. The Space sheet that started a draft resumes it. */
function useHasUnsavedInput(draft: BookingDraft): boolean {
  const [initialDraft] = useState(draft);
  const isResumable = useMapStore(({ selectedSpaceId }) => selectedSpaceId === draft.space.id);
  return draft !== initialDraft && !isResumable;
}

export function BookingConfirmation({ draft }: { draft: BookingDraft }): ReactElement {
  const { t } = useTranslation();
  const createBooking = useCreateBooking(['booking_conflict']);
  const [isEditing, setIsEditing] = useState(false);
  const series = useRoomSeries(draft);
  const { space, request } = draft;
  const period = getRequestPeriod(space, request);
  const hasUnsavedInput = useHasUnsavedInput(draft);
  const { discardSheet, allowLeaving } = useDiscardGuard(hasUnsavedInput && !series.results);

  function finishBooking(booking: Schemas['Booking']): void {
    allowLeaving();
    completeBooking(booking);
  }

  function saveBooking(body: Schemas['BookingRequest']): void {
    createBooking.mutate(body, { onSuccess: finishBooking });
  }

  if (series.results)
    return <SeriesResult title={space.name} timeZone={space.timezone} items={series.results} />;

  return (
    <Screen
      header={<ScreenHeader title={t('booking.confirm.title')} />}
      footer={
        series.isRepeating ? (
          <SaveSeriesButton series={series} />
        ) : (
          <ConfirmButtons
            period={period}
            isSaving={createBooking.isPending}
            onConfirm={(options) => saveBooking({ ...request, ...options })}
          />
        )
      }
    >
      <Text variant="title" role="heading">
        {getBookingTitle({ space, title: request.title })}
      </Text>
      <BookingSummary period={period} onPressTime={() => setIsEditing(true)} />
      {space.type === 'room' && (
        <>
          <ChipRow isWrapping>
            <RepeatChip weekCount={series.weekCount} onChange={series.setWeekCount} />
          </ChipRow>
          {series.isRepeating && <SeriesPreview query={series.preview} space={space} />}
          <DraftExtras draft={draft} />
        </>
      )}
      <DraftVisitors draft={draft} />
      <SecondDeskNotice period={period} />
      {space.type !== 'locker' && <Notice message={t('booking.confirm.checkInRule')} />}

      <BookingFormSheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('booking.edit.title')}
        space={space}
        initialValues={getDraftFormValues(draft)}
        submitLabel={t('common.done')}
        onSubmit={(values) => {
          setBookingDraft(applyFormValues(draft, values));
          setIsEditing(false);
        }}
      />
      <ConflictSheet
        isOpen={hasErrorCode(createBooking.error, 'booking_conflict')}
        onClose={createBooking.reset}
        draft={draft}
        onSubmit={(changedDraft, options) => {
          setBookingDraft(changedDraft);
          saveBooking({ ...changedDraft.request, ...options });
        }}
        onEditTime={() => {
          createBooking.reset();
          setIsEditing(true);
        }}
      />
      {discardSheet}
    </Screen>
  );
}
