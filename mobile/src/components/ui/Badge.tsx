import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tones, type Tone } from '@/theme/tones';

import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { color, backgroundClass } = tones[tone];
  return (
    <View className={clsx('rounded-full px-2.5 py-[3px]', backgroundClass)}>
      <Text variant="badge" tone={color}>
        {label}
      </Text>
    </View>
  );
}
