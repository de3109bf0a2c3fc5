import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookings } from '@/hooks/useBookings';
import { useServiceItems } from '@/hooks/useExtras';
import { useNow } from '@/hooks/useNow';
import { getRequestPeriod, type BookingDraft } from '@/lib/bookingRequest';
import { getRequestedDelivery, removeCancelledExtras } from '@/lib/extras';

import { openDraftExtras } from './extraNavigation';
import { ExtraRow } from './ExtraRow';
import { ExtrasSection } from './ExtrasSection';

/** The extras that saving a room's `draft` orders, after those that it takes over from a released booking. */
export function DraftExtras({ draft }: { draft: BookingDraft }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { space, request } = draft;
  const { data: items } = useServiceItems(space.buildingId);
  const releasedBooking = useBookings().data?.find(({ id }) => id === request.replacesBookingId);
  const period = getRequestPeriod(space, request);

  // The server decides on their new delivery times.
  const takenOverExtras = removeCancelledExtras(releasedBooking?.extras).map(({ serviceItem, quantity }) => ({
    serviceItem,
    quantity,
  }));
  const newExtras = (request.extras ?? []).flatMap((extra) => {
    const serviceItem = items?.find(({ id }) => id === extra.serviceItemId);
    return serviceItem ? { ...extra, serviceItem, deliverAt: getRequestedDelivery(extra, period, now) } : [];
  });

  return (
    <ExtrasSection
      buildingId={space.buildingId}
      rows={[...takenOverExtras, ...newExtras].map((extra, index) => (
        <ExtraRow key={index} extra={extra} timeZone={space.timezone} />
      ))}
      action={{
        label: t('common.edit'),
        accessibilityLabel: t('extras.draft.edit'),
        onPress: () => openDraftExtras(draft),
      }}
    />
  );
}
