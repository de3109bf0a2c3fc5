import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderList } from '@/components/extras/OrderList';
import { QueryScreen } from '@/components/navigation/QueryScreen';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useBuildings } from '@/hooks/useBuildings';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { useIsManager } from '@/hooks/useMe';

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const buildingsQuery = useBuildings();
  const building = useCurrentBuilding();
  const title = t('extras.orders.title');

  if (!isManager) return <Redirect href="/" />;
  if (!building) return <QueryScreen title={title} query={buildingsQuery} />;
  return (
    <Screen header={<ScreenHeader title={title} />} isScrollable={false}>
      <OrderList building={building} />
    </Screen>
  );
}
