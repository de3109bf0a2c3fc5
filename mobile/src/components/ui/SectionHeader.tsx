import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text variant="section" role="heading" className="shrink">
        {title}
      </Text>
      {action && (
        <PressableScale
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          containerClassName="shrink"
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <Text variant="control" tone="primary">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}
