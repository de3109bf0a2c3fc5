import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SheetFooter } from '@/components/ui/SheetContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSuggestions } from '@/hooks/useSuggestions';
import { useTextContext } from '@/hooks/useTextContext';
import type { BookingPeriod } from '@/lib/bookingRequest';
import { getLocalDate } from '@/lib/buildingTime';
import type { Schemas } from '@/types/api';

interface RoomAlternativesProps extends PropsWithChildren {
  period: BookingPeriod;
  onBook: (time: Schemas['Suggestion']) => void;
  onEditTime: () => void;
}

const chipSkeletons = (
  <>
    <Skeleton className="my-1 h-9 w-28 rounded-full" />
    <Skeleton className="my-1 h-9 w-28 rounded-full" />
  </>
);

/** The room's free times nearest to `period`, then `children`, then the button that books the chosen time. */
export function RoomAlternatives({
  period,
  onBook,
  onEditTime,
  children,
}: RoomAlternativesProps): ReactElement {
  const { space, start, end } = period;
  const { name, buildingId, timezone } = space;
  const { t, formatter, now } = useTextContext(timezone);
  const { data, isLoading } = useSuggestions({
    buildingId,
    type: 'room',
    start,
    end,
    spaceId: space.id,
    limit: 3,
  });
  const [chosenStart, setChosenStart] = useState<string>();
  const times = data?.items ?? [];
  const selected = times.find((time) => time.start === chosenStart) ?? times[0];

  function formatOption(time: Schemas['Suggestion']): string {
    const date = getLocalDate(time.start, timezone);
    const range = formatter.formatTimeRange(time.start, time.end);
    return date === getLocalDate(start, timezone) ? range : `${formatter.formatDay(date, now)} ${range}`;
  }

  return (
    <>
      <View>
        <SectionHeader
          title={t('suggestions.conflict.freeAt', { name })}
          action={{ label: t('suggestions.conflict.otherTime'), onPress: onEditTime }}
        />
        <ChipRow>
          {isLoading && chipSkeletons}
          {times.map((time) => (
            <Chip
              key={time.start}
              label={formatOption(time)}
              isSelected={time === selected}
              onPress={() => setChosenStart(time.start)}
            />
          ))}
        </ChipRow>
        {children}
      </View>
      {isLoading && (
        <SheetFooter>
          <Skeleton className="h-[52px] rounded-full" />
        </SheetFooter>
      )}
      {selected && (
        <SheetFooter>
          <Button
            label={t('suggestions.conflict.submit', { name, time: formatter.formatTime(selected.start) })}
            onPress={() => onBook(selected)}
          />
        </SheetFooter>
      )}
    </>
  );
}
