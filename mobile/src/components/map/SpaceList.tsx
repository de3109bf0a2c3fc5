import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { useContentBottomInset } from '@/components/navigation/useContentBottomInset';
import { formatEquipment } from '@/components/space/equipment';
import { statusStyles } from '@/components/space/statusStyles';
import { useStatusFormatter } from '@/components/space/useStatusFormatter';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { sortSpaceStates, type SpaceState } from '@/lib/spaceStatus';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

import { DepartmentList } from './DepartmentList';
import { openSpaceSheet } from './mapNavigation';

interface SpaceListProps {
  floor: Schemas['Floor'];
  states: SpaceState[];
  timeZone: string;
  onRefresh: () => Promise<unknown>;
}

export function SpaceList({ floor, states, timeZone, onRefresh }: SpaceListProps): ReactElement {
  const { t } = useTranslation();
  const { formatStatus } = useStatusFormatter(timeZone);
  const bottomInset = useContentBottomInset();
  const isSmallScreen = useIsSmallScreen();
  const refreshControl = useRefreshControl(onRefresh);

  function renderRow({ item: state, index }: { item: SpaceState; index: number }): ReactElement {
    const { space, status } = state;
    const statusText = formatStatus(state);
    const details = joinDetails(
      space.type === 'room' && t('space.seats', { count: space.capacity }),
      floor.departments.find(({ id }) => id === space.departmentId)?.name,
      ...space.equipment.map((item) => formatEquipment(item, t)),
    );
    return (
      <ListGroupItem index={index} count={states.length}>
        <ListRow
          aria-label={`${space.name}, ${statusText}`}
          accessibilityHint={details}
          icon={isSmallScreen ? undefined : spaceTypeIcons[space.type]}
          title={space.name}
          subtitle={details}
          badge={<Badge label={statusText} tone={statusStyles[status].tone} />}
          onPress={() => openSpaceSheet(space.id)}
        />
      </ListGroupItem>
    );
  }

  return (
    <FlatList
      data={sortSpaceStates(states)}
      keyExtractor={({ space }) => space.id}
      renderItem={renderRow}
      refreshControl={refreshControl}
      ListEmptyComponent={<EmptyState title={t('map.noSpacesTitle')} message={t('map.noSpacesMessage')} />}
      ListFooterComponent={<DepartmentList departments={floor.departments} />}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottomInset }}
    />
  );
}
