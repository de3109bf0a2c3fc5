import type { ComponentType } from 'react';

import type { LocalDate, LocalTime } from '@/lib/buildingTime';

/** Values are wall-clock strings, so the device's time zone cannot shift them. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: LocalDate | LocalTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onSelect: (value: LocalDate | LocalTime) => void;
  onDismiss: () => void;
}

/** A modal picker that is open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
