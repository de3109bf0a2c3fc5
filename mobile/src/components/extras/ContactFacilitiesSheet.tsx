import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useBuildings } from '@/hooks/useBuildings';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getLocalDate } from '@/lib/buildingTime';
import { formatQuantity } from '@/lib/extras';
import { joinDetails } from '@/lib/text';
import { openMailApp } from '@/services/mailLink';

import type { ExtraSheetProps } from './CancelExtraSheet';

export function ContactFacilitiesSheet({ extra, onClose }: ExtraSheetProps): ReactElement {
  const { t } = useTranslation();
  const { space, deliverAt } = extra;
  const { formatDate, formatTime } = useTimeFormatter(space.timezone);
  const address = useBuildings().data?.find(({ id }) => id === space.buildingId)?.facilitiesEmail;
  const order = formatQuantity(extra.quantity, extra.serviceItem);
  const subject = joinDetails(
    order,
    space.name,
    formatDate(getLocalDate(deliverAt, space.timezone)),
    formatTime(deliverAt),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      leading={<IconTile icon={Lock} />}
      title={t('extras.locked.title')}
      subtitle={t('extras.locked.message', { order })}
    >
      {address ? (
        <>
          {/* The zero-width space lets a long address wrap before its domain. */}
          <Notice tone="neutral" icon={Mail} message={address.replace('@', '\u200b@')} />
          <Button label={t('extras.locked.sendMail')} onPress={() => openMailApp(address, subject)} />
        </>
      ) : null}
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
