import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingExtrasForm } from '@/components/extras/BookingExtrasForm';
import { QueryScreen } from '@/components/navigation/QueryScreen';
import { useBooking } from '@/hooks/useBookings';

export default function AddExtrasScreen(): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const query = useBooking(bookingId);
  return query.data ? (
    <BookingExtrasForm booking={query.data} />
  ) : (
    <QueryScreen title={t('extras.add')} query={query} />
  );
}
