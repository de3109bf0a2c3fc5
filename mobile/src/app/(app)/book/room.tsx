import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildingGate } from '@/components/navigation/BuildingGate';
import { QuickRoomBooking } from '@/components/suggestions/QuickRoomBooking';

export default function BookRoomScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <BuildingGate title={t('dashboard.bookRoom')}>
      {(building) => <QuickRoomBooking building={building} />}
    </BuildingGate>
  );
}
