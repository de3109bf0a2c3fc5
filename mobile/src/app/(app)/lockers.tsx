import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { LockerBrowser } from '@/components/lockers/LockerBrowser';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useBookings } from '@/hooks/useBookings';
import { useBuildings } from '@/hooks/useBuildings';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { useNow } from '@/hooks/useNow';
import { findCurrentBooking } from '@/lib/lockers';

export default function LockersScreen(): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = useLocalSearchParams<{ bookingId?: string }>();
  const now = useNow();
  const bookingsQuery = useBookings();
  const buildingsQuery = useBuildings();
  const currentBuilding = useCurrentBuilding();

  const bookings = bookingsQuery.data;
  const nearBooking = bookings?.find(({ id }) => id === bookingId) ?? findCurrentBooking(bookings ?? [], now);
  const building =
    buildingsQuery.data?.find(({ id }) => id === nearBooking?.space.buildingId) ?? currentBuilding;
  const floorId = nearBooking?.space.floorId ?? building?.floors[0]?.id;

  return (
    <Screen header={<ScreenHeader title={t('lockers.title')} />} isScrollable={false}>
      {bookings && building && floorId ? (
        <LockerBrowser
          key={floorId}
          building={building}
          initialFloorId={floorId}
          bookings={bookings}
          nearBooking={nearBooking}
        />
      ) : (
        <View className="px-5">
          <QueryView<unknown> query={bookings ? buildingsQuery : bookingsQuery}>
            {() => <EmptyState icon={spaceTypeIcons.locker} title={t('lockers.emptyTitle')} />}
          </QueryView>
        </View>
      )}
    </Screen>
  );
}
