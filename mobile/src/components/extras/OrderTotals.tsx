import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatQuantity, getItemTotals } from '@/lib/extras';
import type { Schemas } from '@/types/api';

import { getServiceItemIcon } from './serviceItemIcons';

export function OrderTotals({ extras }: { extras: Schemas['Extra'][] }): ReactElement | null {
  const { t } = useTranslation();
  const totals = getItemTotals(extras);
  if (totals.length === 0) return null;

  return (
    <Card className="gap-3 p-4">
      <Text variant="section" role="heading">
        {t('extras.orders.totals')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {totals.map(({ serviceItem, quantity }) => (
          <View
            key={serviceItem.id}
            className="max-w-full flex-row items-center gap-1.5 rounded-full bg-input px-3 py-1.5"
          >
            <Icon icon={getServiceItemIcon(serviceItem)} tone="primary" size={16} />
            <Text variant="chip" className="shrink">
              {formatQuantity(quantity, serviceItem)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
