import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { useContentBottomInset } from '@/components/navigation/useContentBottomInset';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useLockerDate, useLockers } from '@/hooks/useLockers';
import { useNow } from '@/hooks/useNow';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { findLockerBooking } from '@/lib/lockers';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

import { BookLockerSheet } from './BookLockerSheet';
import { LockerRow } from './LockerRow';
import { OwnLocker } from './OwnLocker';

interface LockerBrowserProps {
  building: Schemas['Building'];
  initialFloorId: string;
  bookings: Schemas['Booking'][];
  /** Sets the day, and the space that the lockers on its floor are sorted by distance from. */
  nearBooking?: Schemas['Booking'];
}

export function LockerBrowser({
  building,
  initialFloorId,
  bookings,
  nearBooking,
}: LockerBrowserProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const formatter = useTimeFormatter(building.timezone);
  const [floorId, setFloorId] = useState(initialFloorId);
  const [selectedSpace, setSelectedSpace] = useState<Schemas['SpaceSummary']>();
  const date = useLockerDate(building.timezone, nearBooking);
  const query = useLockers(floorId, date, nearBooking?.id);
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useContentBottomInset();

  const ownLocker = findLockerBooking(bookings, date);
  const { items: lockers = [], nearSpace } = query.data ?? {};
  const freeLockers = lockers.filter(({ status }) => status === 'free');

  const header = (
    <View className="gap-3 pb-3">
      <View className="gap-0.5">
        <Text variant="title" role="heading">
          {nearSpace ? t('lockers.near', { name: nearSpace.name }) : building.name}
        </Text>
        <Text variant="caption">
          {joinDetails(
            formatter.formatDay(date, now),
            lockers.length > 0 && t('lockers.freeOnFloor', { count: freeLockers.length }),
          )}
        </Text>
      </View>
      {ownLocker && <OwnLocker booking={ownLocker} />}
      {building.floors.length > 1 && (
        <ChipRow>
          {building.floors.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === floorId} onPress={() => setFloorId(id)} />
          ))}
        </ChipRow>
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={lockers}
        keyExtractor={({ space }) => space.id}
        refreshControl={refreshControl}
        contentContainerClassName="grow px-5"
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={spaceTypeIcons.locker}
                title={t('lockers.emptyTitle')}
                message={building.floors.length > 1 ? t('lockers.emptyMessage') : undefined}
              />
            )}
          </QueryView>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={lockers.length}>
            <LockerRow
              locker={item}
              isNearestFree={!ownLocker && nearSpace !== undefined && item === freeLockers[0]}
              onBook={ownLocker ? undefined : () => setSelectedSpace(item.space)}
            />
          </ListGroupItem>
        )}
      />
      {selectedSpace && (
        <BookLockerSheet space={selectedSpace} date={date} onClose={() => setSelectedSpace(undefined)} />
      )}
    </>
  );
}
