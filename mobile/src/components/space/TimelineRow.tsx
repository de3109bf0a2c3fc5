import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

export function TimelineRow({
  entry,
  timeZone,
}: {
  entry: Schemas['TimelineEntry'];
  timeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormatter(timeZone);
  const holder = entry.isOwnBooking
    ? joinDetails(t('space.timeline.ownBooking'), entry.title)
    : (entry.holderName ?? t('space.status.booked'));
  return (
    <View accessible className="flex-row items-center gap-2">
      <View
        className={clsx('h-2 w-2 rounded-full', entry.isOwnBooking ? 'bg-marker-mine' : 'bg-marker-booked')}
      />
      <Text variant="caption" tone="foreground">
        {formatTimeRange(entry.start, entry.end)}
      </Text>
      <Text variant="caption" numberOfLines={1} className="flex-1">
        {holder}
      </Text>
    </View>
  );
}
