import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showFloorOnMap } from '@/components/map/mapNavigation';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { getOccupancyTotals } from '@/lib/occupancy';
import type { Schemas } from '@/types/api';

import { OccupancyBar } from './OccupancyBar';

interface FloorOccupancyCardProps {
  floor: Schemas['Floor'];
  counts: Schemas['OccupancyCounts'][];
}

/** Renders nothing for a floor without rooms and desks. */
export function FloorOccupancyCard({ floor, counts }: FloorOccupancyCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (counts.length === 0) return null;
  return (
    <PressableScale accessibilityHint={t('common.showOnMap')} onPress={() => showFloorOnMap(floor.id)}>
      <Card className="gap-3 p-3.5">
        <View className="flex-row items-center gap-2">
          <Text variant="section" className="flex-1">
            {floor.name}
          </Text>
          <Icon icon={ChevronRight} tone="secondary" size={18} />
        </View>
        {getOccupancyTotals(counts).map((totals) => (
          <OccupancyBar key={totals.type} totals={totals} />
        ))}
      </Card>
    </PressableScale>
  );
}
