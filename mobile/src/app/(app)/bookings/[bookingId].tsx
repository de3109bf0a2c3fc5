import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingDetail } from '@/components/booking/BookingDetail';
import { BookingDetailActions } from '@/components/booking/BookingDetailActions';
import { EditBookingButton } from '@/components/booking/EditBookingButton';
import { QueryScreen } from '@/components/navigation/QueryScreen';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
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
  const booking = query.data;
  if (!booking) return <QueryScreen title={t('booking.title')} query={query} skeleton={skeleton} />;

  return (
    <Screen
      header={<ScreenHeader title={t('booking.title')} trailing={<EditBookingButton booking={booking} />} />}
      footer={<BookingDetailActions booking={booking} />}
      onRefresh={query.refetch}
    >
      <BookingDetail booking={booking} />
    </Screen>
  );
}
