import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderList } from '@/components/extras/OrderList';
import { BuildingGate } from '@/components/navigation/BuildingGate';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useIsManager } from '@/hooks/useMe';

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('extras.orders.title');
  if (!useIsManager()) return <Redirect href="/" />;
  return (
    <BuildingGate title={title}>
      {(building) => (
        <Screen header={<ScreenHeader title={title} />} isScrollable={false}>
          <OrderList building={building} />
        </Screen>
      )}
    </BuildingGate>
  );
}
