import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openOrders } from '@/components/extras/extraNavigation';
import { ListRow } from '@/components/ui/ListRow';
import { useBuildingExtras } from '@/hooks/useExtras';
import { useNow } from '@/hooks/useNow';
import { getLocalDate } from '@/lib/buildingTime';
import type { Schemas } from '@/types/api';

export function OrdersTodayRow({ building }: { building: Schemas['Building'] }): ReactElement {
  const { t } = useTranslation();
  const { data: extras } = useBuildingExtras(building.id, getLocalDate(useNow(), building.timezone));
  return (
    <ListRow
      icon={Coffee}
      title={t('extras.orders.title')}
      subtitle={
        extras &&
        t('extras.orders.summary', {
          requestedCount: extras.filter(({ status }) => status === 'requested').length,
          confirmedCount: extras.filter(({ status }) => status === 'confirmed').length,
        })
      }
      onPress={openOrders}
    />
  );
}
