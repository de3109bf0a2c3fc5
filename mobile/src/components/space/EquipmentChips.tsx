import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

import { formatEquipment, getEquipmentIcon } from './equipment';

interface EquipmentChipsProps {
  options: string[];
  value: string[];
  onChange: (equipment: string[]) => void;
}

/** A multiple choice. Render inside a `ChipRow`. */
export function EquipmentChips({ options, value, onChange }: EquipmentChipsProps): ReactElement[] {
  const { t } = useTranslation();

  function toggleItem(item: string): void {
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  }

  return options.map((item) => (
    <Chip
      key={item}
      icon={getEquipmentIcon(item)}
      label={formatEquipment(item, t)}
      isSelected={value.includes(item)}
      onPress={() => toggleItem(item)}
    />
  ));
}
