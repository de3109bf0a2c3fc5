import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { TimeField } from '@/components/ui/TimeField';
import { useNow } from '@/hooks/useNow';
import {
  addDays,
  addMinutes,
  getLocalDate,
  getLocalTime,
  getMinutesBetween,
  isBefore,
  toInstant,
  type LocalDate,
  type LocalTime,
  type TimeRange,
} from '@/lib/buildingTime';

interface TimeWindowFormProps {
  initialWindow: TimeRange;
  timeZone: string;
  /** Null returns to the window that follows the clock. */
  onSubmit: (timeWindow: TimeRange | null) => void;
}

export function TimeWindowForm({ initialWindow, timeZone, onSubmit }: TimeWindowFormProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [{ start, end }, setTimeWindow] = useState(initialWindow);
  const date = getLocalDate(start, timeZone);
  const startTime = getLocalTime(start, timeZone);
  const isInPast = !isBefore(now, end);

  function moveWindow(newDate: LocalDate, newStartTime: LocalTime): void {
    const newStart = toInstant(newDate, newStartTime, timeZone);
    setTimeWindow({ start: newStart, end: addMinutes(newStart, getMinutesBetween(start, end)) });
  }

  function setEndTime(endTime: LocalTime): void {
    setTimeWindow({ start, end: toInstant(addDays(date, endTime <= startTime ? 1 : 0), endTime, timeZone) });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <DateField
          label={t('time.date')}
          timeZone={timeZone}
          value={date}
          onChange={(newDate) => moveWindow(newDate, startTime)}
        />
        <TimeField label={t('time.start')} value={startTime} onChange={(time) => moveWindow(date, time)} />
        <TimeField
          label={t('time.end')}
          value={getLocalTime(end, timeZone)}
          isInvalid={isInPast}
          onChange={setEndTime}
        />
      </View>
      <FieldError message={isInPast ? t('map.timeWindow.inPast') : undefined} />
      <View className="gap-1 pt-2">
        <Button
          label={t('map.timeWindow.apply')}
          disabled={isInPast}
          onPress={() => onSubmit({ start, end })}
        />
        <Button
          variant="text"
          size="medium"
          label={t('map.timeWindow.reset')}
          onPress={() => onSubmit(null)}
        />
      </View>
    </>
  );
}
