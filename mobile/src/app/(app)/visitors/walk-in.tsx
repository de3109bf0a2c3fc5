import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildingGate } from '@/components/navigation/BuildingGate';
import { WalkInForm } from '@/components/visitors/WalkInForm';
import { useIsManager } from '@/hooks/useMe';

export default function WalkInScreen(): ReactElement {
  const { t } = useTranslation();
  if (!useIsManager()) return <Redirect href="/" />;
  return (
    <BuildingGate title={t('visitors.walkIn.title')}>
      {(building) => <WalkInForm building={building} />}
    </BuildingGate>
  );
}
