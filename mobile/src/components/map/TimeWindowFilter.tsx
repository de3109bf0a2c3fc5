import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/hooks/useNow';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getLocalDate, isBefore, type TimeRange } from '@/lib/buildingTime';
import { updateMap } from '@/stores/mapStore';

import { TimeWindowForm } from './TimeWindowForm';

interface TimeWindowFilterProps {
  timeWindow: TimeRange;
  timeZone: string;
}

export function TimeWindowFilter({ timeWindow, timeZone }: TimeWindowFilterProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDay, formatTime, formatTimeRange, formatZone } = useTimeFormatter(timeZone);
  const [isOpen, setIsOpen] = useState(false);
  const { start, end } = timeWindow;
  const isLater = isBefore(now, start);
  const label = isLater
    ? `${formatDay(getLocalDate(start, timeZone), now)} ${formatTimeRange(start, end)}`
    : t('map.timeWindow.untilTime', { time: formatTime(end) });

  function applyTimeWindow(newTimeWindow: TimeRange | null): void {
    updateMap({ timeWindow: newTimeWindow });
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon={isLater ? undefined : Clock}
        label={label}
        accessibilityLabel={t('map.timeWindow.change', { window: label })}
        isSelected
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('map.timeWindow.title')}
        subtitle={formatZone(start)}
      >
        <TimeWindowForm initialWindow={timeWindow} timeZone={timeZone} onSubmit={applyTimeWindow} />
      </Sheet>
    </>
  );
}
