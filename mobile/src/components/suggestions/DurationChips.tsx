import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useDeviceTimeZone, useTimeFormatter } from '@/hooks/useTimeFormatter';

export const defaultDurationMinutes = 30;
const durationOptionsMinutes = [15, 30, 45, 60, 90, 120, 180, 240];

interface DurationChipsProps {
  value: number;
  onChange: (minuteCount: number) => void;
}

export function DurationChips({ value, onChange }: DurationChipsProps): ReactElement {
  const { formatDuration } = useTimeFormatter(useDeviceTimeZone());
  return (
    <ChipRow>
      {durationOptionsMinutes.map((minuteCount) => (
        <Chip
          key={minuteCount}
          label={formatDuration(minuteCount)}
          isSelected={minuteCount === value}
          onPress={() => onChange(minuteCount)}
        />
      ))}
    </ChipRow>
  );
}
