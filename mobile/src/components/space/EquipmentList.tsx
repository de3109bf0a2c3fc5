import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { formatEquipment, getEquipmentIcon } from './equipment';

export function EquipmentList({ equipment }: { equipment: string[] }): ReactElement | null {
  const { t } = useTranslation();
  if (equipment.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
      {equipment.map((item) => (
        <View key={item} className="max-w-full flex-row items-center gap-1.5">
          <Icon icon={getEquipmentIcon(item)} tone="secondary" size={16} />
          <Text variant="caption" className="shrink">
            {formatEquipment(item, t)}
          </Text>
        </View>
      ))}
    </View>
  );
}
