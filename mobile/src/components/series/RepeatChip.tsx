import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionChip } from '@/components/ui/OptionChip';

const maxWeekCount = 12;

interface RepeatChipProps {
  /** Includes the first week. */
  weekCount: number;
  onChange: (weekCount: number) => void;
}

export function RepeatChip({ weekCount, onChange }: RepeatChipProps): ReactElement {
  const { t } = useTranslation();
  const options = Array.from({ length: maxWeekCount }, (_, index) => ({
    value: index + 1,
    label: index === 0 ? t('series.once') : t('series.weekly', { weekCount: index + 1 }),
  }));
  return (
    <OptionChip
      title={t('series.repeat')}
      icon={Repeat}
      isSelected={weekCount > 1}
      options={options}
      value={weekCount}
      onSelect={onChange}
    />
  );
}
