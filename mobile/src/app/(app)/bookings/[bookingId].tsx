import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingDetail } from '@/components/booking/BookingDetail';
import { BookingDetailActions } from '@/components/booking/BookingDetailActions';
import { EditBookingButton } from '@/components/booking/EditBookingButton';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { QueryView } from '@/components/ui/QueryView';
import { ListSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { useBooking } from '@/hooks/useBookings';

const skeleton = (
  <>
    <Skeleton className="my-1 h-7 w-3/5 rounded-full" />
    <ListSkeleton rowCount={2} />
  </>
);

export default function BookingDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const query = useBooking(bookingId);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('booking.title')}
          trailing={query.data && <EditBookingButton booking={query.data} />}
        />
      }
      footer={query.data && <BookingDetailActions booking={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={skeleton}>
        {(booking) => <BookingDetail booking={booking} />}
      </QueryView>
    </Screen>
  );
}
