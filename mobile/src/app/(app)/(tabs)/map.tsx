import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloorMap } from '@/components/map/FloorMap';
import { MapMessage } from '@/components/map/MapMessage';
import { MapQueryState } from '@/components/map/MapQueryState';
import { useCurrentFloor } from '@/components/map/useCurrentFloor';
import { Screen } from '@/components/navigation/Screen';
import { TopBar } from '@/components/navigation/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBuildings } from '@/hooks/useBuildings';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';

export default function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const buildingsQuery = useBuildings();
  const building = useCurrentBuilding();
  const floor = useCurrentFloor(building);

  function renderContent(): ReactElement {
    if (building && floor) return <FloorMap building={building} floor={floor} />;
    if (!buildingsQuery.data) return <MapQueryState query={buildingsQuery} />;
    return (
      <MapMessage>
        <EmptyState icon={MapIcon} title={t('map.noFloorsTitle')} message={t('map.noFloorsMessage')} />
      </MapMessage>
    );
  }

  return (
    <Screen header={<TopBar />} isScrollable={false}>
      {renderContent()}
    </Screen>
  );
}
