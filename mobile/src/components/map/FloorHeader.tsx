import type { UseQueryResult } from '@tanstack/react-query';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLoadError } from '@/hooks/useLoadError';
import { useLicences } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import type { SpaceState } from '@/lib/spaceStatus';
import { joinDetails } from '@/lib/text';
import { updateMap, useMapStore } from '@/stores/mapStore';
import type { Schemas } from '@/types/api';

import { FloorPicker } from './FloorPicker';
import { formatFreeSummary } from './formatFreeSummary';
import { useFindMyDesk } from './useFindMyDesk';

interface FloorHeaderProps {
  building: Schemas['Building'];
  floor: Schemas['Floor'];
  /** Undefined until the floor's spaces have loaded. */
  states: SpaceState[] | undefined;
  availabilityQuery: UseQueryResult;
}

export function FloorHeader({ building, floor, states, availabilityQuery }: FloorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatZone } = useTimeFormatter(building.timezone);
  const { canBookDesks } = useLicences();
  const isListView = useMapStore((state) => state.isListView);
  const findMyDesk = useFindMyDesk();
  const { error, retry } = useLoadError(availabilityQuery);

  function getSummary(): string {
    if (states && availabilityQuery.data) return formatFreeSummary(states, t);
    if (availabilityQuery.isPaused) return t('map.summary.offline');
    return t(error ? 'map.summary.failed' : 'map.summary.loading');
  }

  return (
    <View className="-mr-0.5 flex-row items-center gap-1">
      <View className="flex-1">
        <FloorPicker building={building} floor={floor} />
        <Text variant="caption" numberOfLines={2} className="pointer-events-none">
          {joinDetails(getSummary(), formatZone(now))}
        </Text>
      </View>
      {error && states && <IconButton icon={RotateCw} label={t('common.retry')} onPress={retry} />}
      <IconButton
        icon={isListView ? MapIcon : List}
        label={t(isListView ? 'map.showPlan' : 'map.showList')}
        onPress={() => updateMap({ isListView: !isListView })}
      />
      {canBookDesks && (
        <IconButton icon={LocateFixed} tone="mine" label={t('map.findMyDesk')} onPress={findMyDesk} />
      )}
    </View>
  );
}
