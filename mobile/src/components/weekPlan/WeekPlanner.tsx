import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { RepeatChip } from '@/components/series/RepeatChip';
import { SeriesPreview } from '@/components/series/SeriesPreview';
import { SeriesResult } from '@/components/series/SeriesResult';
import { ArrivalChip } from '@/components/suggestions/ArrivalChip';
import { useArrivalTime } from '@/components/suggestions/useArrivalTime';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useSaveSeries, useSeriesPreview, type SeriesChanges } from '@/hooks/useBookingSeries';
import { useNow } from '@/hooks/useNow';
import { usePlannedDays } from '@/hooks/usePlannedDays';
import type { LocalDate } from '@/lib/buildingTime';
import { createRepeatRequest, findRepeatedDesk, findUsualDesk, getWeekChanges } from '@/lib/weekPlan';
import { getProposedWeekStart } from '@/lib/workingDays';
import type { Schemas } from '@/types/api';

import { DayRow } from './DayRow';
import { DeskChip } from './DeskChip';
import { WeekSwitcher } from './WeekSwitcher';

interface WeekFormProps {
  building: Schemas['Building'];
  isSaving: boolean;
  onSave: (changes: SeriesChanges) => void;
}

function formatSubmitLabel(count: number, cancelCount: number, t: TFunction): string {
  if (count === 0)
    return cancelCount > 0 ? t('weekPlan.cancel', { count: cancelCount }) : t('weekPlan.tickDays');
  return cancelCount > 0
    ? t('weekPlan.bookAndCancel', { count, cancelCount })
    : t('weekPlan.book', { count });
}

function WeekForm({ building, isSaving, onSave }: WeekFormProps): ReactElement {
  const { t } = useTranslation();
  const [weekStart, setWeekStart] = useState(getProposedWeekStart(useNow(), building.timezone));
  const [selection, setSelection] = useState<Record<LocalDate, boolean>>({});
  const [chosenDesk, setChosenDesk] = useState<Schemas['SpaceSummary']>();
  const [arrivalTime, setArrivalTime] = useArrivalTime();
  const [weekCount, setWeekCount] = useState(1);

  const { days, pendingQuery } = usePlannedDays({ building, weekStart, deskId: chosenDesk?.id, selection });
  const preferredDesk = chosenDesk ?? findUsualDesk(days);
  const repeatedDesk = preferredDesk ?? findRepeatedDesk(days);
  const repeatRequest = repeatedDesk && createRepeatRequest(days, repeatedDesk, arrivalTime, weekCount);
  const preview = useSeriesPreview(repeatRequest);
  const changes = getWeekChanges(days, preview.data ?? [], arrivalTime);
  const changeCount = changes.items.length + changes.cancellations.length;

  function changeWeek(newWeekStart: LocalDate): void {
    setWeekStart(newWeekStart);
    setSelection({});
  }

  return (
    <Screen
      header={<ScreenHeader title={t('weekPlan.title')} />}
      footer={
        !pendingQuery && (
          <Button
            label={formatSubmitLabel(changes.items.length, changes.cancellations.length, t)}
            isLoading={isSaving}
            disabled={changeCount === 0 || (repeatRequest !== undefined && !preview.data)}
            onPress={() => onSave(changes)}
          />
        )
      }
    >
      <View>
        <WeekSwitcher weekStart={weekStart} timeZone={building.timezone} onChange={changeWeek} />
        <ChipRow isWrapping>
          <DeskChip
            buildingId={building.id}
            days={days}
            chosenDesk={chosenDesk}
            preferredDesk={preferredDesk}
            onChange={setChosenDesk}
          />
          <ArrivalChip value={arrivalTime} onChange={setArrivalTime} />
          <RepeatChip weekCount={weekCount} onChange={setWeekCount} />
        </ChipRow>
      </View>
      {pendingQuery ? (
        <QueryView query={pendingQuery} skeleton={<ListSkeleton rowCount={5} />} />
      ) : (
        <ListGroup>
          {days.map((day) => (
            <DayRow
              key={day.date}
              day={day}
              preferredDesk={preferredDesk}
              onChange={(isSelected) => setSelection({ ...selection, [day.date]: isSelected })}
            />
          ))}
        </ListGroup>
      )}
      {repeatRequest && (
        <View className="gap-2">
          <SectionHeader title={t('weekPlan.followingWeeks')} />
          <SeriesPreview query={preview} space={repeatedDesk} />
        </View>
      )}
    </Screen>
  );
}

export function WeekPlanner({ building }: { building: Schemas['Building'] }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, data: results } = useSaveSeries();
  return results ? (
    <SeriesResult title={t('weekPlan.title')} timeZone={building.timezone} items={results} />
  ) : (
    <WeekForm building={building} isSaving={isPending} onSave={mutate} />
  );
}
