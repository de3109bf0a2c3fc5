import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildingGate } from '@/components/navigation/BuildingGate';
import { WeekPlanner } from '@/components/weekPlan/WeekPlanner';

export default function PlanWeekScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <BuildingGate title={t('weekPlan.title')}>
      {(building) => <WeekPlanner building={building} />}
    </BuildingGate>
  );
}
