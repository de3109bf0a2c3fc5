import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTextContext } from '@/hooks/useTextContext';
import { bookingHorizonDays } from '@/lib/bookingRequest';
import { addDays, getLocalDate, type LocalDate } from '@/lib/buildingTime';
import type { TimeFormatter } from '@/lib/timeFormatter';

interface WeekSwitcherProps {
  weekStart: LocalDate;
  timeZone: string;
  onChange: (weekStart: LocalDate) => void;
}

/** "18–22 January", "January 18–22" or "29 Mar–2 Apr". */
function formatDateRange(first: LocalDate, last: LocalDate, { formatDate }: TimeFormatter): string {
  if (first.slice(0, 7) !== last.slice(0, 7)) {
    return [first, last].map((date) => formatDate(date, { day: 'numeric', month: 'short' })).join('–');
  }
  return formatDate(last, { day: 'numeric', month: 'long' }).replace(
    /\d+(\.?)/,
    (lastDay, ordinalMark) => `${Number(first.slice(-2))}${ordinalMark}–${lastDay}`,
  );
}

export function WeekSwitcher({ weekStart, timeZone, onChange }: WeekSwitcherProps): ReactElement {
  const { t, formatter, now } = useTextContext(timeZone);
  const today = getLocalDate(now, timeZone);
  const friday = addDays(weekStart, 4);

  return (
    <View className="flex-row items-center gap-1">
      <Text variant="heading" role="heading" className="flex-1">
        {formatDateRange(weekStart, friday, formatter)}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label={t('weekPlan.previousWeek')}
        disabled={addDays(friday, -7) < today}
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('weekPlan.nextWeek')}
        disabled={addDays(friday, 7) > addDays(today, bookingHorizonDays)}
        onPress={() => onChange(addDays(weekStart, 7))}
      />
    </View>
  );
}
