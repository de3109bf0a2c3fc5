import type { ReactElement } from 'react';

import { useLocaleSettings } from '@/hooks/useTimeFormatter';
import { formatLocalTime } from '@/lib/timeFormatter';

import { PickerField, type PickerFieldOptions } from './PickerField';

/** Edits a `LocalTime`. */
export function TimeField(props: PickerFieldOptions): ReactElement {
  const { uses24HourClock } = useLocaleSettings();
  return <PickerField {...props} mode="time" displayValue={formatLocalTime(props.value, uses24HourClock)} />;
}
