import type { ReactElement } from 'react';

import { useNow } from '@/hooks/useNow';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { bookingHorizonDays } from '@/lib/bookingRequest';
import { addDays, getLocalDate, type LocalDate } from '@/lib/buildingTime';

import { PickerField, type PickerFieldOptions } from './PickerField';

interface DateFieldProps extends PickerFieldOptions {
  /** The building's time zone, which determines today's date. */
  timeZone: string;
  /** Defaults to today. */
  minimumDate?: LocalDate;
}

/** Edits a `LocalDate`, up to the last bookable day. */
export function DateField({ timeZone, minimumDate, ...props }: DateFieldProps): ReactElement {
  const now = useNow();
  const { formatDay } = useTimeFormatter(timeZone);
  const today = getLocalDate(now, timeZone);

  return (
    <PickerField
      {...props}
      mode="date"
      displayValue={formatDay(props.value, now)}
      minimumDate={minimumDate ?? today}
      maximumDate={addDays(today, bookingHorizonDays)}
    />
  );
}
