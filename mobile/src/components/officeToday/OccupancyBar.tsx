import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { statusStyles } from '@/components/space/statusStyles';
import { Text } from '@/components/ui/Text';
import { countedStatuses, type OccupancyTotals } from '@/lib/occupancy';
import { joinDetails } from '@/lib/text';
import { useThemeColors } from '@/theme/useTheme';

/** One type of space, split by status in the colours of the map. */
export function OccupancyBar({ totals }: { totals: OccupancyTotals }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const statuses = countedStatuses.filter((status) => totals[status] > 0);

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="chip">{t(`map.types.${totals.type}`)}</Text>
        <Text variant="caption" className="shrink">
          {joinDetails(
            ...statuses.map((status) => t(`officeToday.counts.${status}`, { value: totals[status] })),
          )}
        </Text>
      </View>
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {statuses.map((status) => (
          <View
            key={status}
            style={{ flex: totals[status], backgroundColor: colors[statusStyles[status].marker] }}
          />
        ))}
      </View>
    </View>
  );
}
