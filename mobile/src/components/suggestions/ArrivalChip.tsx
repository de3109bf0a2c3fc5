import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField, type PickerFieldOptions } from '@/components/ui/PickerField';
import { useLocaleSettings } from '@/hooks/useTimeFormatter';
import { formatLocalTime } from '@/lib/timeFormatter';

/** Edits the `LocalTime` at which the user reaches a whole-day desk. */
export function ArrivalChip(props: Pick<PickerFieldOptions, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const { uses24HourClock } = useLocaleSettings();
  return (
    <PickerField
      {...props}
      mode="time"
      variant="chip"
      icon={Clock}
      label={t('booking.form.arrival')}
      displayValue={t('suggestions.desk.arrival', { time: formatLocalTime(props.value, uses24HourClock) })}
    />
  );
}
