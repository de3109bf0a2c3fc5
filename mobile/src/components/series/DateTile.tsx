import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useDeviceTimeZone, useTimeFormatter } from '@/hooks/useTimeFormatter';
import type { LocalDate } from '@/lib/buildingTime';
import { tones, type Tone } from '@/theme/tones';

export function DateTile({ date, tone }: { date: LocalDate; tone: Tone }): ReactElement {
  const { formatDate } = useTimeFormatter(useDeviceTimeZone());
  const { color, backgroundClass } = tones[tone];
  const textTone = tone === 'neutral' ? 'foreground' : color;
  return (
    <View
      className={clsx('min-h-12 min-w-11 items-center justify-center rounded-input px-1', backgroundClass)}
    >
      <Text variant="footnote" tone={textTone}>
        {formatDate(date, { weekday: 'short' })}
      </Text>
      <Text variant="section" tone={textTone}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}
