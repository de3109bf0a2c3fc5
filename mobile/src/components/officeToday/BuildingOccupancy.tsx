import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOccupancyCounts } from '@/hooks/useOccupancy';
import { getOccupancyTotals } from '@/lib/occupancy';
import type { Schemas } from '@/types/api';

import { FloorOccupancyCard } from './FloorOccupancyCard';
import { OccupancyTile } from './OccupancyTile';

const skeleton = (
  <>
    <View className="flex-row gap-3">
      <Skeleton className="h-28 flex-1 rounded-card" />
      <Skeleton className="h-28 flex-1 rounded-card" />
    </View>
    <Skeleton className="h-44 rounded-card" />
    <Skeleton className="h-44 rounded-card" />
  </>
);

export function BuildingOccupancy({ building }: { building: Schemas['Building'] }): ReactElement {
  const { t } = useTranslation();
  const query = useOccupancyCounts(building);

  function renderCounts(counts: Schemas['OccupancyCounts'][]): ReactElement {
    if (counts.length === 0) {
      return (
        <EmptyState
          icon={Building2}
          title={t('officeToday.noSpacesTitle')}
          message={t('officeToday.noSpacesMessage')}
        />
      );
    }
    const sensorCount = counts.reduce((sum, item) => sum + item.sensorCount, 0);
    return (
      <>
        <View className="flex-row flex-wrap gap-3">
          {getOccupancyTotals(counts).map((totals) => (
            <OccupancyTile key={totals.type} totals={totals} />
          ))}
        </View>
        {building.floors.map((floor) => (
          <FloorOccupancyCard
            key={floor.id}
            floor={floor}
            counts={counts.filter(({ floorId }) => floorId === floor.id)}
          />
        ))}
        <Notice
          message={
            sensorCount > 0 ? t('officeToday.sensors', { count: sensorCount }) : t('officeToday.noSensors')
          }
        />
      </>
    );
  }

  return (
    <View>
      <SectionHeader title={t('officeToday.occupancy')} />
      <View className="gap-3">
        <QueryView query={query} skeleton={skeleton}>
          {renderCounts}
        </QueryView>
      </View>
    </View>
  );
}
