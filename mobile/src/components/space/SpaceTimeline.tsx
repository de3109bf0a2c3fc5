import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SectionHeader, type SectionHeaderProps } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLoadError } from '@/hooks/useLoadError';
import { useNow } from '@/hooks/useNow';
import { useSpaceTimeline } from '@/hooks/useSpaces';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getLocalDate, isBefore, type TimeRange } from '@/lib/buildingTime';
import { getErrorMessage } from '@/lib/errorMessage';
import { getVisibleData } from '@/lib/queryData';
import type { Schemas } from '@/types/api';

import { TimelineBar } from './TimelineBar';
import { TimelineRow } from './TimelineRow';

interface SpaceTimelineProps {
  space: Schemas['SpaceSummary'];
  /** The times in the booking form. They determine the day. */
  selectedRange: TimeRange;
  /** Pass false while no form shows `selectedRange`. */
  isRangeOutlined?: boolean;
}

const collapsedRowCount = 2;

/** A space's day as a bar, and below it the bookings that have not ended. */
export function SpaceTimeline({
  space,
  selectedRange,
  isRangeOutlined = true,
}: SpaceTimelineProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDay } = useTimeFormatter(space.timezone);
  const date = getLocalDate(selectedRange.start, space.timezone);
  const query = useSpaceTimeline(space, date);
  const entries = getVisibleData(query);
  const { error, retry } = useLoadError(query);
  const [isExpanded, setIsExpanded] = useState(false);
  const remainingEntries = entries?.filter((entry) => isBefore(now, entry.end)) ?? [];

  function getAction(): SectionHeaderProps['action'] {
    if (error || query.isRefetchError) return { label: t('common.retry'), onPress: retry };
    if (remainingEntries.length <= collapsedRowCount) return undefined;
    return {
      label: isExpanded
        ? t('space.timeline.showFewer')
        : t('space.timeline.showAll', { count: remainingEntries.length }),
      onPress: () => setIsExpanded(!isExpanded),
    };
  }

  function renderDay(): ReactElement {
    if (!entries) {
      if (query.isPaused) return <Notice message={t('space.timeline.offline')} />;
      return error ? (
        <Notice message={getErrorMessage(error, t)} />
      ) : (
        <Skeleton className="h-[74px] rounded-input" />
      );
    }
    return (
      <View className="gap-1.5">
        <TimelineBar
          space={space}
          date={date}
          entries={entries}
          selectedRange={isRangeOutlined ? selectedRange : undefined}
        />
        {remainingEntries.length === 0 && <Text variant="caption">{t('space.timeline.empty')}</Text>}
        {remainingEntries.slice(0, isExpanded ? undefined : collapsedRowCount).map((entry) => (
          <TimelineRow key={entry.start} entry={entry} timeZone={space.timezone} />
        ))}
      </View>
    );
  }

  return (
    <View className="-mt-2">
      <SectionHeader title={formatDay(date, now)} action={getAction()} />
      {renderDay()}
    </View>
  );
}
