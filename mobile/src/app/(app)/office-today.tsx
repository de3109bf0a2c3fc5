import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildingGate } from '@/components/navigation/BuildingGate';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { OfficeToday } from '@/components/officeToday/OfficeToday';
import { useIsManager } from '@/hooks/useMe';
import { queryClient } from '@/services/queryClient';

export default function OfficeTodayScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('officeToday.title');
  if (!useIsManager()) return <Redirect href="/" />;
  return (
    <BuildingGate title={title}>
      {(building) => (
        <Screen
          header={<ScreenHeader title={title} />}
          onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
        >
          <OfficeToday building={building} />
        </Screen>
      )}
    </BuildingGate>
  );
}
