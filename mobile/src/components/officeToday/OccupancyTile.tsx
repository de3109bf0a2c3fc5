import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { OccupancyTotals } from '@/lib/occupancy';

/** The share of one type of space that is taken in the whole building. */
export function OccupancyTile({ totals }: { totals: OccupancyTotals }): ReactElement {
  const { t } = useTranslation();
  const { type, takenCount, spaceCount } = totals;
  return (
    <Card accessible className="grow basis-32 gap-2 p-3.5">
      <View className="flex-row flex-wrap items-center gap-2.5">
        <IconTile icon={spaceTypeIcons[type]} shape="circle" />
        <Text variant="title">
          {t('officeToday.percentage', { value: Math.round((100 * takenCount) / spaceCount) })}
        </Text>
      </View>
      <Text variant="caption">{t(`officeToday.taken.${type}`, { takenCount, count: spaceCount })}</Text>
    </Card>
  );
}
