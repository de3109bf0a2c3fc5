import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/lib/text';
import { compactMaxFontScale } from '@/theme/tokens';

import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-input">
      <Text variant="control" maxFontSizeMultiplier={compactMaxFontScale}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
