import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { playSelectionHaptic } from '@/services/haptics';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    playSelectionHaptic();
    onSelect(option.value);
  }

  return (
    <ListGroup>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          trailing={<SelectionMark isSelected={option.value === value} />}
          onPress={() => selectOption(option)}
        />
      ))}
    </ListGroup>
  );
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList options={options} value={value} onSelect={selectValue} />
    </Sheet>
  );
}
