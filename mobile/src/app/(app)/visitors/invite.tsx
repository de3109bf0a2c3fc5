import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/navigation/QueryScreen';
import { InviteVisitorForm } from '@/components/visitors/visitForms';
import { useBuildings } from '@/hooks/useBuildings';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';

export default function InviteVisitorScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBuildings();
  const building = useCurrentBuilding();
  return building ? (
    <InviteVisitorForm building={building} />
  ) : (
    <QueryScreen title={t('visitors.invite.title')} query={query} />
  );
}
