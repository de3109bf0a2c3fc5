import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import type { Instant } from '@/lib/buildingTime';
import { formatQuantity } from '@/lib/extras';
import type { Schemas } from '@/types/api';

import { getServiceItemIcon } from './serviceItemIcons';

interface ExtraRowProps {
  extra: { serviceItem: Schemas['ServiceItem']; quantity: number; deliverAt?: Instant };
  timeZone: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ExtraRow({ extra, timeZone, ...rowProps }: ExtraRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormatter(timeZone);
  const { serviceItem, quantity, deliverAt } = extra;
  return (
    <ListRow
      {...rowProps}
      hasShortText
      icon={getServiceItemIcon(serviceItem)}
      title={formatQuantity(quantity, serviceItem)}
      subtitle={
        deliverAt ? t('extras.delivery', { time: formatTime(deliverAt) }) : t('extras.draft.takenOver')
      }
    />
  );
}
