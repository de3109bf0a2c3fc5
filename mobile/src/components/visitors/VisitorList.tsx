import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { useContentBottomInset } from '@/components/navigation/useContentBottomInset';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useBuildings } from '@/hooks/useBuildings';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { useIsManager } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useDeviceTimeZone, useTimeFormatter } from '@/hooks/useTimeFormatter';
import { useBuildingVisitors, useOwnVisitors } from '@/hooks/useVisitors';
import { joinDetails } from '@/lib/text';
import { longDateOptions } from '@/lib/timeFormatter';
import { filterVisitors, groupVisitorsByDay, type VisitorFilters } from '@/lib/visitorList';

import { HostRow } from './HostRow';
import { NoVisitors } from './NoVisitors';
import { ReceptionRow } from './ReceptionRow';
import { VisitorCounts } from './VisitorCounts';
import { VisitorFilterBar, type VisitorScope } from './VisitorFilterBar';
import { openWalkInRegistration } from './visitorNavigation';

/** The user's visitors or, for a manager, the building's. */
export function VisitorList(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isManager = useIsManager();
  const buildingsQuery = useBuildings();
  const building = useCurrentBuilding();
  const deviceTimeZone = useDeviceTimeZone();
  const { formatDay, formatZone } = useTimeFormatter(building?.timezone ?? deviceTimeZone);
  const [managerScope, setManagerScope] = useState<VisitorScope>('building');
  const [filters, setFilters] = useState<VisitorFilters>({});
  const scope = isManager ? managerScope : 'own';
  const isReception = scope === 'building';

  const ownQuery = useOwnVisitors();
  const buildingQuery = useBuildingVisitors(isReception ? building?.id : undefined);
  const query = isReception ? buildingQuery : ownQuery;
  // The reception list cannot load before its building has.
  const blockingQuery: UseQueryResult = isReception && !building ? buildingsQuery : query;
  const refreshControl = useRefreshControl(blockingQuery.refetch);
  const bottomInset = useContentBottomInset();
  const visitors = query.data ?? [];
  // During a search, the results need the space above the keyboard.
  const hasCounts = isReception && visitors.length > 0 && filters.searchText === undefined;
  const walkInAction = { label: t('visitors.walkIn.title'), onPress: openWalkInRegistration };

  return (
    <SectionList
      sections={groupVisitorsByDay(filterVisitors(visitors, filters), now)}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottomInset }}
      ListHeaderComponent={
        <View className="gap-3">
          {hasCounts && (
            <VisitorCounts
              visitors={visitors}
              selectedStatus={filters.status}
              onSelect={(status) => setFilters({ ...filters, status })}
            />
          )}
          {isManager && (
            <VisitorFilterBar
              scope={scope}
              onScopeChange={setManagerScope}
              filters={filters}
              onFiltersChange={setFilters}
            />
          )}
          <QueryView query={blockingQuery} />
        </View>
      }
      ListEmptyComponent={
        visitors.length > 0 ? (
          <EmptyState icon={SearchX} title={t('visitors.filter.noMatch')}>
            <Button label={t('visitors.filter.clear')} variant="secondary" onPress={() => setFilters({})} />
          </EmptyState>
        ) : (
          query.data && <NoVisitors scope={scope} />
        )
      }
      renderSectionHeader={({ section }) => (
        <View className="pt-1">
          <SectionHeader
            title={joinDetails(formatDay(section.key, now, longDateOptions), formatZone(now))}
            action={isReception ? walkInAction : undefined}
          />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          {isReception ? <ReceptionRow visitor={item} /> : <HostRow visitor={item} />}
        </ListGroupItem>
      )}
    />
  );
}
