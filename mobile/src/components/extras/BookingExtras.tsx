import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/useNow';
import { getEffectiveStatus, isActiveBooking } from '@/lib/bookingStatus';
import { isExtraLocked, removeCancelledExtras } from '@/lib/extras';
import type { Schemas } from '@/types/api';

import { CancelExtraSheet } from './CancelExtraSheet';
import { ContactFacilitiesSheet } from './ContactFacilitiesSheet';
import { EditExtraSheet } from './EditExtraSheet';
import { openBookingExtrasOrder } from './extraNavigation';
import { ExtraRow } from './ExtraRow';
import { ExtrasSection } from './ExtrasSection';
import { ExtraStatusBadge } from './ExtraStatusBadge';

/** The extras of a room booking. Pressing one offers what can still be done with it. */
export function BookingExtras({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [selectedId, setSelectedId] = useState<string>();
  const openExtras = removeCancelledExtras(booking.extras);
  const cancelledExtras = booking.extras?.filter(({ status }) => status === 'cancelled') ?? [];
  const selectedExtra = openExtras.find(({ id }) => id === selectedId);

  function renderSheet(extra: Schemas['Extra']): ReactElement {
    const sheetProps = { extra, onClose: () => setSelectedId(undefined) };
    if (getEffectiveStatus(booking, now) === 'released') return <CancelExtraSheet {...sheetProps} />;
    if (isExtraLocked(extra, now)) return <ContactFacilitiesSheet {...sheetProps} />;
    return <EditExtraSheet {...sheetProps} period={booking} />;
  }

  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('extras.add'),
    onPress: () => openBookingExtrasOrder(booking.id),
  };

  return (
    <>
      <ExtrasSection
        buildingId={booking.space.buildingId}
        rows={[...openExtras, ...cancelledExtras].map((extra) => (
          <ExtraRow
            key={extra.id}
            extra={extra}
            timeZone={booking.space.timezone}
            trailing={<ExtraStatusBadge extra={extra} />}
            onPress={extra.status === 'cancelled' ? undefined : () => setSelectedId(extra.id)}
          />
        ))}
        action={isActiveBooking(booking, now) ? addAction : undefined}
      />
      {selectedExtra && renderSheet(selectedExtra)}
    </>
  );
}
