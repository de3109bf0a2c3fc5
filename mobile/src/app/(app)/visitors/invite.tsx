import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildingGate } from '@/components/navigation/BuildingGate';
import { InviteVisitorForm } from '@/components/visitors/InviteVisitorForm';

export default function InviteVisitorScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <BuildingGate title={t('visitors.invite.title')}>
      {(building) => <InviteVisitorForm building={building} />}
    </BuildingGate>
  );
}
