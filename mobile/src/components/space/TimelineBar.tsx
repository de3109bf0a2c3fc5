import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { maxRoomMinutes } from '@/lib/bookingRequest';
import {
  getMinutesBetween,
  isBefore,
  type Instant,
  type LocalDate,
  type TimeRange,
} from '@/lib/buildingTime';
import { getTimelinePercentage, getTimelineScale } from '@/lib/timelineScale';
import { useThemeColors } from '@/theme/useTheme';
import type { Schemas } from '@/types/api';

interface TimelineBarProps {
  space: Schemas['SpaceSummary'];
  date: LocalDate;
  entries: Schemas['TimelineEntry'][];
  selectedRange: TimeRange | undefined;
}

// Diagonal stripes, enough for the widest bar. Each block clips them.
const hatchPath = Array.from({ length: 160 }, (_, index) => `M${index * 9} -4l-40 40`).join('');

/** Hidden from screen readers, which get the same bookings as rows. */
export function TimelineBar({ space, date, entries, selectedRange }: TimelineBarProps): ReactElement {
  const now = useNow();
  const colors = useThemeColors();
  const { formatTime } = useTimeFormatter(space.timezone);
  // Desks and lockers are booked until midnight, and an end before the start means the next day.
  // Either would outline the rest of the day.
  const hasSelection =
    selectedRange !== undefined &&
    space.type === 'room' &&
    getMinutesBetween(selectedRange.start, selectedRange.end) <= maxRoomMinutes;
  const selectedTimes = hasSelection ? [selectedRange.start, selectedRange.end] : [];
  const scale = getTimelineScale(date, space.timezone, [now, ...selectedTimes]);
  const includesNow = !isBefore(now, scale.start) && isBefore(now, scale.end);

  function getBlockPosition({ start, end }: { start: Instant; end: Instant }): ViewStyle {
    return {
      left: `${getTimelinePercentage(start, scale)}%`,
      right: `${100 - getTimelinePercentage(end, scale)}%`,
    };
  }

  return (
    <View aria-hidden className="gap-1">
      <View className={clsx('h-8 overflow-hidden rounded-lg', space.bookable ? 'bg-free-tint' : 'bg-input')}>
        {entries.map((entry) => (
          <View
            key={entry.start}
            className={clsx(
              'absolute inset-y-0 overflow-hidden',
              entry.isOwnBooking ? 'rounded-md bg-marker-mine' : 'bg-booked-tint',
            )}
            style={getBlockPosition(entry)}
          >
            {!entry.isOwnBooking && (
              <Svg width="100%" height="100%">
                <Path d={hatchPath} stroke={colors['marker-booked']} strokeOpacity={0.3} strokeWidth={3} />
              </Svg>
            )}
          </View>
        ))}
        {space.bookable && hasSelection && (
          <View
            className="absolute inset-y-0 rounded-md border-2 border-marker-mine"
            style={getBlockPosition(selectedRange)}
          />
        )}
        {includesNow && (
          <View
            className="absolute inset-y-0 w-0.5 bg-foreground"
            style={{ left: `${getTimelinePercentage(now, scale)}%` }}
          />
        )}
      </View>
      <View className="flex-row justify-between">
        {scale.ticks.map((tick) => (
          <Text key={tick.getTime()} variant="footnote" tone="secondary" allowFontScaling={false}>
            {formatTime(tick).replace(':00', '')}
          </Text>
        ))}
      </View>
    </View>
  );
}
