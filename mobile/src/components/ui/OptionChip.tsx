import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';

interface OptionChipProps<Value> {
  title: string;
  icon: LucideIcon;
  /** Defaults to the label of the option with `value`. */
  label?: string;
  isSelected: boolean;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A chip that shows a single choice and opens its options. */
export function OptionChip<Value>({
  title,
  icon,
  isSelected,
  options,
  value,
  onSelect,
  label = options.find((option) => option.value === value)?.label ?? title,
}: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        icon={icon}
        isSelected={isSelected}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onSelect={onSelect}
      />
    </>
  );
}
