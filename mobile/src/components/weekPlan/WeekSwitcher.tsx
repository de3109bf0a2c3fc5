import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { bookingHorizonDays } from '@/components/ui/DateField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useBookingTextContext } from '@/hooks/useBookingTextContext';
import { addDays, getLocalDate, type LocalDate } from '@/lib/buildingTime';

interface WeekSwitcherProps {
  weekStart: LocalDate;
  timezone: string;
  onChange: (weekStart: LocalDate) => void;
}

export function WeekSwitcher({ weekStart, timezone, onChange }: WeekSwitcherProps): ReactElement {
  const { t, formatter, now } = useBookingTextContext({ timezone });
  const today = getLocalDate(now, timezone);
  const friday = addDays(weekStart, 4);
  const isInOneMonth = weekStart.slice(0, 7) === friday.slice(0, 7);
  const firstDay = formatter.formatDate(weekStart, {
    day: 'numeric',
    month: isInOneMonth ? undefined : 'short',
  });
  const lastDay = formatter.formatDate(friday, { day: 'numeric', month: isInOneMonth ? 'long' : 'short' });
  // Where the month comes first, as in "January 22", the first day carries it.
  const title =
    isInOneMonth && !/^\d/.test(lastDay)
      ? lastDay.replace(/\d+/, `${firstDay}–$&`)
      : `${firstDay}–${lastDay}`;

  return (
    <View className="flex-row items-center gap-1">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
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
