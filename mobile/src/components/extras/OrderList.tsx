import Coffee from 'lucide-react-native/icons/coffee';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { useContentBottomInset } from '@/components/navigation/useContentBottomInset';
import { DateField } from '@/components/ui/DateField';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useBuildingExtras } from '@/hooks/useExtras';
import { useNow } from '@/hooks/useNow';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getLocalDate, type LocalDate } from '@/lib/buildingTime';
import { groupByDeliveryTime } from '@/lib/extras';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

import { OrderRow } from './OrderRow';
import { OrderTotals } from './OrderTotals';

/** For managers: one day's orders in `building`, by delivery time. */
export function OrderList({ building }: { building: Schemas['Building'] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatTime, formatZone } = useTimeFormatter(building.timezone);
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const date = chosenDate ?? getLocalDate(now, building.timezone);
  const query = useBuildingExtras(building.id, date);
  const refreshControl = useRefreshControl(query.refetch);
  const bottomInset = useContentBottomInset();

  return (
    <SectionList
      sections={groupByDeliveryTime(query.data ?? [])}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={30}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottomInset }}
      ListHeaderComponent={
        <View className="gap-3">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="title" role="heading" className="shrink">
              {building.name}
            </Text>
            <DateField
              variant="chip"
              label={t('extras.orders.date')}
              value={date}
              timeZone={building.timezone}
              onChange={setChosenDate}
            />
          </View>
          <QueryView query={query}>{(extras) => <OrderTotals extras={extras} />}</QueryView>
        </View>
      }
      ListEmptyComponent={
        query.data && (
          <EmptyState
            icon={Coffee}
            title={t('extras.orders.emptyTitle')}
            message={t('extras.orders.emptyMessage')}
          />
        )
      }
      renderSectionHeader={({ section }) => (
        <View className="pt-1">
          <SectionHeader title={joinDetails(formatTime(section.key), formatZone(section.key))} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          <OrderRow extra={item} />
        </ListGroupItem>
      )}
    />
  );
}
