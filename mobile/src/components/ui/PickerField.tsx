import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

import { Chip } from './Chip';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface PickerFieldOptions {
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** A field shows its label and shares a row with other fields. A chip shows only the value. */
  variant?: 'field' | 'chip';
  /** The chip's icon. */
  icon?: LucideIcon;
  isInvalid?: boolean;
  /** Applies to the field variant. */
  disabled?: boolean;
}

type PickerFieldProps = PickerFieldOptions &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> & { displayValue: string };

export function PickerField({
  label,
  displayValue,
  onChange,
  variant = 'field',
  icon,
  isInvalid,
  disabled,
  ...pickerProps
}: PickerFieldProps): ReactElement {
  const { DateTimePicker } = useDeviceServices();
  const [isPicking, setIsPicking] = useState(false);
  const accessibilityLabel = `${label}, ${displayValue}`;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function selectValue(value: string): void {
    setIsPicking(false);
    onChange(value);
  }

  return (
    <>
      {variant === 'chip' ? (
        <Chip
          label={displayValue}
          accessibilityLabel={accessibilityLabel}
          icon={icon}
          hasChevron
          onPress={openPicker}
        />
      ) : (
        <PressableScale
          aria-label={accessibilityLabel}
          disabled={disabled}
          onPress={openPicker}
          containerClassName="max-w-full grow"
          className={clsx(
            'min-h-[54px] min-w-[72px] justify-center rounded-input border bg-input px-3 py-1.5',
            isInvalid ? 'border-booked' : 'border-border',
            disabled && 'opacity-60',
          )}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="label">{displayValue}</Text>
        </PressableScale>
      )}
      {isPicking && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onSelect={selectValue}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
