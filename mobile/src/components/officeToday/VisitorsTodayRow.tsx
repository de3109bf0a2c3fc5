import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateToTab } from '@/components/navigation/navigateToTab';
import { ListRow } from '@/components/ui/ListRow';
import { useBuildingVisitors } from '@/hooks/useVisitors';
import { countVisitors } from '@/lib/visitorList';

export function VisitorsTodayRow({ buildingId }: { buildingId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: visitors } = useBuildingVisitors(buildingId);
  return (
    <ListRow
      icon={UserCheck}
      title={t('visitors.title')}
      subtitle={
        visitors &&
        t('officeToday.visitors', {
          expectedCount: countVisitors(visitors, 'expected'),
          arrivedCount: countVisitors(visitors, 'arrived'),
        })
      }
      onPress={() => navigateToTab({ pathname: '/people', params: { segment: 'visitors' } })}
    />
  );
}
