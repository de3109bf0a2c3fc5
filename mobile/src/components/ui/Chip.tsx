import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { playSelectionHaptic } from '@/services/haptics';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Marks a chip that opens a list of options. */
  hasChevron?: boolean;
  /** Shows only `icon`, where the row has no room for `label`. */
  isLabelHidden?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  hasChevron,
  isLabelHidden,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'primary' : 'foreground';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={handlePress}
      containerClassName="max-w-full py-1"
      className={clsx(
        'min-h-9 flex-row items-center gap-1.5 rounded-full border py-1',
        isLabelHidden ? 'w-11 justify-center' : 'px-3',
        isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-card',
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={15} />}
      {!isLabelHidden && (
        <Text variant={isSelected ? 'control' : 'chip'} tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      )}
      {hasChevron && <Icon icon={ChevronDown} tone={tone} size={15} />}
    </PressableScale>
  );
}
