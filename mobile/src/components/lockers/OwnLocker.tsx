import type { ReactElement } from 'react';

import { BookingActionButton } from '@/components/booking/BookingActionButton';
import { openBookingDetail } from '@/components/booking/bookingNavigation';
import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { showBookingOnMap } from '@/components/map/mapNavigation';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useTextContext } from '@/hooks/useTextContext';
import { getBookingActions, isActiveBooking } from '@/lib/bookingStatus';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

export function OwnLocker({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { space } = booking;
  const { t, now } = useTextContext(space.timezone);
  if (!isActiveBooking(booking, now)) {
    return <Notice tone="mine" message={t('lockers.returned', { name: space.name })} />;
  }

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={spaceTypeIcons.locker} tone="mine" />}
        title={t('lockers.own', { name: space.name })}
        subtitle={joinDetails(space.buildingName, space.floorName)}
        onPress={() => openBookingDetail(booking.id)}
        footer={
          <>
            <Button
              label={t('common.showOnMap')}
              variant="tinted"
              size="small"
              onPress={() => showBookingOnMap(booking)}
            />
            {getBookingActions(booking, now).map((action) => (
              <BookingActionButton
                key={action}
                action={action}
                booking={booking}
                variant="neutral"
                className="max-w-full"
                size="small"
              />
            ))}
          </>
        }
      />
    </ListGroup>
  );
}
