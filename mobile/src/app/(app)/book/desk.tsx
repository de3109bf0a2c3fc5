import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildingGate } from '@/components/navigation/BuildingGate';
import { QuickDeskBooking } from '@/components/suggestions/QuickDeskBooking';
import type { NearbyDeskParams } from '@/components/suggestions/suggestionNavigation';

export default function BookDeskScreen(): ReactElement {
  const { t } = useTranslation();
  const { buildingId, nearSpaceId, colleagueName } = useLocalSearchParams<Partial<NearbyDeskParams>>();
  return (
    <BuildingGate title={t('dashboard.bookDesk')} buildingId={buildingId}>
      {(building) => (
        <QuickDeskBooking building={building} nearSpaceId={nearSpaceId} colleagueName={colleagueName} />
      )}
    </BuildingGate>
  );
}
