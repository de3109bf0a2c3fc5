import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTile } from '@/components/series/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { useDeviceTimeZone, useTimeFormatter } from '@/hooks/useTimeFormatter';
import { formatDeskReason } from '@/lib/suggestions';
import { joinDetails } from '@/lib/text';
import { longDateOptions } from '@/lib/timeFormatter';
import type { PlannedDay } from '@/lib/weekPlan';
import { playSelectionHaptic } from '@/services/haptics';
import type { Tone } from '@/theme/tones';
import type { Schemas } from '@/types/api';

interface DayRowProps {
  day: PlannedDay;
  preferredDesk: Schemas['SpaceSummary'] | undefined;
  onChange: (isSelected: boolean) => void;
}

function describeDay(
  { bookings, suggestions: [best], freeCount, isSelected }: PlannedDay,
  preferredDesk: DayRowProps['preferredDesk'],
  t: TFunction,
): { title: string; subtitle: string; tone: Tone } {
  if (bookings.length > 0) {
    const title = bookings.map(({ space }) => space.name).join(', ');
    return isSelected
      ? { title, subtitle: t('weekPlan.alreadyBooked'), tone: 'mine' }
      : { title, subtitle: t('weekPlan.willBeCancelled'), tone: 'booked' };
  }
  if (!isSelected) {
    const subtitle = t('weekPlan.freeCount', { count: freeCount });
    return { title: t('weekPlan.notInOffice'), subtitle, tone: 'neutral' };
  }
  if (!best) return { title: t('weekPlan.noDesk'), subtitle: t('weekPlan.willBeSkipped'), tone: 'booked' };

  const isFarReplacement = best.reason === 'available' && preferredDesk && preferredDesk.id !== best.space.id;
  const subtitle = isFarReplacement
    ? joinDetails(best.space.floorName, t('weekPlan.insteadOf', { name: preferredDesk.name }))
    : formatDeskReason(best, t);
  return { title: best.space.name, subtitle, tone: 'primary' };
}

export function DayRow({ day, preferredDesk, onChange }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormatter(useDeviceTimeZone());
  const { title, subtitle, tone } = describeDay(day, preferredDesk, t);

  function toggleDay(): void {
    playSelectionHaptic();
    onChange(!day.isSelected);
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={day.isSelected}
      aria-label={`${formatDate(day.date, longDateOptions)}, ${title}, ${subtitle}`}
      leading={<DateTile date={day.date} tone={tone} />}
      title={title}
      subtitle={subtitle}
      subtitleTone={tone === 'booked' ? tone : undefined}
      trailing={<SelectionMark isSelected={day.isSelected} />}
      onPress={toggleDay}
    />
  );
}
