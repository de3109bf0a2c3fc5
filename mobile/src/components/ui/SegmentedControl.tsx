import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-input bg-border px-[3px]">
      {options.map((option) => (
        <PressableScale
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
          containerClassName="min-h-11 flex-1 py-[3px]"
          className={clsx('justify-center rounded-[11px] px-2 py-1', option.value === value && 'bg-card')}
        >
          <Text variant={option.value === value ? 'control' : 'chip'} className="text-center">
            {option.label}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}
