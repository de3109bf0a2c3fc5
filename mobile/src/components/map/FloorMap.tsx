import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SpaceSheet } from '@/components/space/SpaceSheet';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import { useNow } from '@/hooks/useNow';
import { useSpaceStates } from '@/hooks/useSpaceStates';
import { isBefore } from '@/lib/buildingTime';
import { emptySpaceFilters, matchesFilters } from '@/lib/spaceFilters';
import { resolveTimeWindow } from '@/lib/timeWindow';
import { updateMap, updateMapFilters, useMapStore } from '@/stores/mapStore';
import type { Schemas } from '@/types/api';

import { DepartmentSheet } from './DepartmentSheet';
import { FeatureFilter } from './FeatureFilter';
import { FloorHeader } from './FloorHeader';
import { FloorPlanView } from './FloorPlanView';
import { MapMessage } from './MapMessage';
import { MapQueryState } from './MapQueryState';
import { SpaceList } from './SpaceList';
import { TimeWindowFilter } from './TimeWindowFilter';
import { TypeFilter } from './TypeFilter';

const minWidthForChipLabels = 375;

interface FloorMapProps {
  building: Schemas['Building'];
  floor: Schemas['Floor'];
}

export function FloorMap({ building, floor }: FloorMapProps): ReactElement {
  const { t } = useTranslation();
  const { timezone: timeZone } = building;
  const { timeWindow: chosenWindow, filters, isListView, selectedSpaceId } = useMapStore();
  const now = useNow();
  const isSmallScreen = useIsSmallScreen();
  const isNarrow = useWindowDimensions().width < minWidthForChipLabels;
  const timeWindow = resolveTimeWindow(chosenWindow, now);
  const hasLongTimeChip = isBefore(now, timeWindow.start);
  const { states, spacesQuery, availabilityQuery } = useSpaceStates(floor.id, timeWindow, timeZone);
  const spaces = spacesQuery.data;
  const matchingStates = states.filter(({ space }) => matchesFilters(space, filters));
  const selectedState = states.find(({ space }) => space.id === selectedSpaceId);

  function renderSpaces(): ReactElement {
    if (!spaces) return <MapQueryState query={spacesQuery} />;
    if (states.length > 0 && matchingStates.length === 0) {
      return (
        <MapMessage>
          <EmptyState icon={SearchX} title={t('map.noMatchesTitle')} message={t('map.noMatchesMessage')}>
            <Button
              variant="secondary"
              label={t('map.filters.clear')}
              onPress={() => updateMapFilters(emptySpaceFilters)}
            />
          </EmptyState>
        </MapMessage>
      );
    }
    if (!isListView) {
      return <FloorPlanView floor={floor} spaces={spaces} states={matchingStates} timeZone={timeZone} />;
    }
    return (
      <SpaceList
        key={floor.id}
        floor={floor}
        states={matchingStates}
        timeZone={timeZone}
        onRefresh={() => Promise.all([spacesQuery.refetch(), availabilityQuery.refetch()])}
      />
    );
  }

  return (
    <>
      <View className="gap-1 px-5 pb-2">
        <ChipRow isWrapping>
          <TimeWindowFilter timeWindow={timeWindow} timeZone={timeZone} />
          <TypeFilter isCompact={isSmallScreen} />
          <FeatureFilter spaces={spaces ?? []} isCompact={isNarrow || hasLongTimeChip} />
        </ChipRow>
        <FloorHeader
          building={building}
          floor={floor}
          states={spaces && matchingStates}
          availabilityQuery={availabilityQuery}
        />
      </View>
      {renderSpaces()}
      <DepartmentSheet floor={floor} states={states} />
      {selectedState && (
        <SpaceSheet
          key={selectedState.space.id}
          state={selectedState}
          floor={floor}
          building={building}
          timeWindow={timeWindow}
          onClose={() => updateMap({ selectedSpaceId: null })}
        />
      )}
    </>
  );
}
