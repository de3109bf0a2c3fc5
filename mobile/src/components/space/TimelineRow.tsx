import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsManager } from '@/hooks/useMe';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

import { TimelineCancelButton } from './TimelineCancelButton';

export function TimelineRow({
  entry,
  timeZone,
}: {
  entry: Schemas['TimelineEntry'];
  timeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormatter(timeZone);
  const isManager = useIsManager();
  const time = formatTimeRange(entry.start, entry.end);
  const holder = entry.isOwnBooking
    ? joinDetails(t('space.timeline.ownBooking'), entry.title)
    : (entry.holderName ?? t('space.status.booked'));
  return (
    <View className="flex-row items-center">
      <View accessible className="flex-1 flex-row items-center gap-2">
        <View
          className={clsx('h-2 w-2 rounded-full', entry.isOwnBooking ? 'bg-marker-mine' : 'bg-marker-booked')}
        />
        <Text variant="caption" tone="foreground">
          {time}
        </Text>
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {holder}
        </Text>
      </View>
      {isManager && !entry.isOwnBooking && entry.bookingId ? (
        <TimelineCancelButton bookingId={entry.bookingId} time={time} />
      ) : null}
    </View>
  );
}
