import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';

interface OptionRowProps<Value> {
  icon: LucideIcon;
  title: string;
  /** Shown in the sheet. */
  description?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** Shows the current value of a setting, and opens a sheet with the others. */
export function OptionRow<Value>({ icon, description, ...sheetProps }: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} subtitle={description} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
