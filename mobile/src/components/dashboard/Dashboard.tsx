import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { useContentBottomInset } from '@/components/navigation/useContentBottomInset';
import { OfficeTodayCard } from '@/components/officeToday/OfficeTodayCard';
import { NotificationOffer } from '@/components/reminders/NotificationOffer';
import { Card } from '@/components/ui/Card';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useBookings } from '@/hooks/useBookings';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { useNow } from '@/hooks/useNow';
import { useDeviceTimeZone, useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getLocalDate } from '@/lib/buildingTime';
import { getFeaturedBooking, groupBookingsByDay, removePastDays, sortBookings } from '@/lib/dashboard';
import { longDateOptions } from '@/lib/timeFormatter';

import { BookingRow } from './BookingRow';
import { DashboardSkeleton } from './DashboardSkeleton';
import { FeaturedBookingCard } from './FeaturedBookingCard';
import { Greeting } from './Greeting';
import { NoBookings } from './NoBookings';
import { QuickActions } from './QuickActions';
import { useWeekPlanShortcut } from './useBookingShortcuts';

export function Dashboard(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const deviceTimeZone = useDeviceTimeZone();
  const timeZone = useCurrentBuilding()?.timezone ?? deviceTimeZone;
  const { formatDay } = useTimeFormatter(timeZone);
  const query = useBookings();
  const refreshControl = useRefreshControl(query.refetch);
  const bottomInset = useContentBottomInset();
  const weekPlanShortcut = useWeekPlanShortcut();

  const today = getLocalDate(now, timeZone);
  const bookings = sortBookings(removePastDays(query.data ?? [], now), now);
  const featuredBooking = getFeaturedBooking(bookings, now);
  const isFeaturedToday =
    featuredBooking && getLocalDate(featuredBooking.start, featuredBooking.space.timezone) <= today;
  const listedBookings = bookings.filter((booking) => !(isFeaturedToday && booking === featuredBooking));

  return (
    <SectionList
      sections={bookings.length > 0 ? groupBookingsByDay(listedBookings, today) : []}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottomInset }}
      ListHeaderComponent={
        <View className="gap-3">
          <Greeting timeZone={timeZone} />
          {featuredBooking && <FeaturedBookingCard key={featuredBooking.id} booking={featuredBooking} />}
          <OfficeTodayCard />
          <QueryView query={query} skeleton={<DashboardSkeleton />}>
            {() => (bookings.length > 0 ? <QuickActions /> : <NoBookings />)}
          </QueryView>
          {featuredBooking && <NotificationOffer />}
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View className="pt-1">
          <SectionHeader
            title={formatDay(section.key, now, longDateOptions)}
            action={section.key === today ? weekPlanShortcut : undefined}
          />
          {section.data.length === 0 && (
            <Card className="p-4">
              <Text tone="secondary">
                {t(isFeaturedToday ? 'dashboard.nothingElseToday' : 'dashboard.nothingToday')}
              </Text>
            </Card>
          )}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          <BookingRow booking={item} isToday={section.key === today} />
        </ListGroupItem>
      )}
    />
  );
}
