import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { useIsManager } from '@/hooks/useMe';
import { useOccupancyCounts } from '@/hooks/useOccupancy';
import { getOccupancyTotals } from '@/lib/occupancy';
import type { Schemas } from '@/types/api';

function BuildingSummaryRow({ building }: { building: Schemas['Building'] }): ReactElement {
  const { t } = useTranslation();
  const { data: counts = [] } = useOccupancyCounts(building);
  const [totals] = getOccupancyTotals(counts);
  return (
    <ListRow
      icon={Building2}
      title={t('officeToday.title')}
      subtitle={
        totals
          ? t(`officeToday.taken.${totals.type}`, { takenCount: totals.takenCount, count: totals.spaceCount })
          : building.name
      }
      onPress={() => router.push('/office-today')}
    />
  );
}

/** Renders nothing for an employee. */
export function OfficeTodayCard(): ReactElement | null {
  const isManager = useIsManager();
  const building = useCurrentBuilding();
  if (!isManager || !building) return null;
  return (
    <Card>
      <BuildingSummaryRow building={building} />
    </Card>
  );
}
