import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/navigation/QueryScreen';
import { AddBookingVisitorForm } from '@/components/visitors/AddBookingVisitorForm';
import { useBooking } from '@/hooks/useBookings';

export default function AddBookingVisitorScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(useLocalSearchParams<{ bookingId: string }>().bookingId);
  return query.data ? (
    <AddBookingVisitorForm booking={query.data} />
  ) : (
    <QueryScreen title={t('visitors.addOne')} query={query} />
  );
}
