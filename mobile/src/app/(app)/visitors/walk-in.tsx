import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/navigation/QueryScreen';
import { WalkInForm } from '@/components/visitors/WalkInForm';
import { useBuildings } from '@/hooks/useBuildings';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { useIsManager } from '@/hooks/useMe';

export default function WalkInScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBuildings();
  const building = useCurrentBuilding();
  if (!useIsManager()) return <Redirect href="/" />;
  return building ? (
    <WalkInForm building={building} />
  ) : (
    <QueryScreen title={t('visitors.walkIn.title')} query={query} />
  );
}
