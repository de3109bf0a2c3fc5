import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { TimeField } from '@/components/ui/TimeField';
import { useNow } from '@/hooks/useNow';
import { getLocalDate, getLocalTime, isBefore, toInstant } from '@/lib/buildingTime';

interface StartChipsProps {
  value: Date;
  timeZone: string;
  onChange: (start: Date) => void;
}

export function StartChips({ value, timeZone, onChange }: StartChipsProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const date = getLocalDate(value, timeZone);
  const time = getLocalTime(value, timeZone);

  return (
    <ChipRow>
      <Chip label={t('time.now')} isSelected={!isBefore(now, value)} onPress={() => onChange(now)} />
      <DateField
        variant="chip"
        icon={Calendar}
        label={t('time.date')}
        timeZone={timeZone}
        value={date}
        onChange={(newDate) => onChange(toInstant(newDate, time, timeZone))}
      />
      <TimeField
        variant="chip"
        icon={Clock}
        label={t('time.start')}
        value={time}
        onChange={(newTime) => onChange(toInstant(date, newTime, timeZone))}
      />
    </ChipRow>
  );
}
