import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

interface LockerRowProps {
  locker: Schemas['Locker'];
  isNearestFree: boolean;
  /** Omitted when the user cannot book a locker. */
  onBook?: () => void;
}

export function LockerRow({
  locker: { space, status },
  isNearestFree,
  onBook,
}: LockerRowProps): ReactElement {
  const { t } = useTranslation();
  const tone = status === 'booked' ? 'neutral' : status;
  return (
    <ListRow
      leading={<IconTile icon={spaceTypeIcons.locker} tone={tone} />}
      title={space.name}
      subtitle={joinDetails(isNearestFree && t('lockers.nearest'), space.departmentName)}
      hasShortText
      trailing={
        onBook && status === 'free' ? (
          <Button
            label={t('lockers.book')}
            accessibilityLabel={t('lockers.bookByName', { name: space.name })}
            variant={isNearestFree ? 'primary' : 'tinted'}
            size="small"
            onPress={onBook}
          />
        ) : (
          <Badge label={t(`space.status.${status}`)} tone={tone} />
        )
      }
    />
  );
}
