import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useBuildings } from '@/hooks/useBuildings';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import type { Schemas } from '@/types/api';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface BuildingGateProps {
  title: string;
  /** Defaults to the current building. */
  buildingId?: string;
  children: (building: Schemas['Building']) => ReactElement;
}

/** Stands in for a screen until its building has loaded. */
export function BuildingGate({ title, buildingId, children }: BuildingGateProps): ReactElement {
  const { t } = useTranslation();
  const query = useBuildings();
  const currentBuilding = useCurrentBuilding();
  const building = query.data?.find(({ id }) => id === buildingId) ?? currentBuilding;
  if (building) return children(building);

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query}>
        {() => <EmptyState title={t('map.noFloorsTitle')} message={t('map.noFloorsMessage')} />}
      </QueryView>
    </Screen>
  );
}
