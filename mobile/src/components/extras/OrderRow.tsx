import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirmExtra } from '@/hooks/useExtraMutations';
import { formatQuantity } from '@/lib/extras';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

import { ExtraStatusBadge } from './ExtraStatusBadge';
import { getServiceItemIcon } from './serviceItemIcons';

/** An order in the managers' list. */
export function OrderRow({ extra }: { extra: Schemas['Extra'] }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useConfirmExtra(extra);
  const { space, status } = extra;
  const title = formatQuantity(extra.quantity, extra.serviceItem);
  const isCancelled = status === 'cancelled';

  return (
    <ListRow
      leading={
        <IconTile icon={getServiceItemIcon(extra.serviceItem)} tone={isCancelled ? 'neutral' : 'primary'} />
      }
      title={title}
      subtitle={joinDetails(space.name, space.floorName, extra.hostName)}
      trailing={
        status === 'requested' ? (
          <Button
            label={t('extras.orders.confirm')}
            accessibilityLabel={`${t('extras.orders.confirm')}: ${title}, ${space.name}`}
            variant="tinted"
            size="small"
            disabled={isPending}
            onPress={() => mutate(extra.version)}
          />
        ) : (
          <ExtraStatusBadge extra={extra} />
        )
      }
      footer={
        extra.bookingStatus === 'released' &&
        !isCancelled && <Badge label={t('visitors.roomReleased')} tone="occupied" />
      }
    />
  );
}
