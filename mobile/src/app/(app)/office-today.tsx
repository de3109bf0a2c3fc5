import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { OfficeToday } from '@/components/officeToday/OfficeToday';
import { QueryView } from '@/components/ui/QueryView';
import { useBuildings } from '@/hooks/useBuildings';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { useIsManager } from '@/hooks/useMe';
import { queryClient } from '@/services/queryClient';

export default function OfficeTodayScreen(): ReactElement {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const buildingsQuery = useBuildings();
  const building = useCurrentBuilding();

  if (!isManager) return <Redirect href="/" />;
  return (
    <Screen
      header={<ScreenHeader title={t('officeToday.title')} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryView query={buildingsQuery}>{() => building && <OfficeToday building={building} />}</QueryView>
    </Screen>
  );
}
