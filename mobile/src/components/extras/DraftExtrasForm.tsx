import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { returnToBookingConfirmation } from '@/components/booking/bookingNavigation';
import { getRequestPeriod, type BookingDraft } from '@/lib/bookingRequest';
import { setBookingDraft } from '@/stores/bookingDraftStore';

import { ExtrasScreen } from './ExtrasScreen';

/** Edits the extras of a booking that has not been saved yet. */
export function DraftExtrasForm({ draft }: { draft: BookingDraft }): ReactElement {
  const { t } = useTranslation();
  const requests = draft.request.extras ?? [];
  return (
    <ExtrasScreen
      period={getRequestPeriod(draft.space, draft.request)}
      requests={requests}
      onChange={(extras) => setBookingDraft({ ...draft, request: { ...draft.request, extras } })}
      submitButton={{
        label:
          requests.length > 0
            ? t('extras.draft.continue', { count: requests.length })
            : t('extras.draft.skip'),
        onPress: returnToBookingConfirmation,
      }}
    />
  );
}
