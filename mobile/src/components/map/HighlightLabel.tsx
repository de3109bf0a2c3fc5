import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { clamp, type Point, type Size } from '@/lib/viewport';
import type { ThemeColors } from '@/theme/colors';

interface HighlightLabelProps {
  name: string;
  /** The marker's position in screen points. */
  center: Point;
  /** The size of the plan's view. */
  size: Size;
  colors: ThemeColors;
}

const height = 22;
const markerDistance = 22;
const halfWidthRange = { min: 48, max: 110 };

/** Names the highlighted marker: above it, or below it at the top edge of the view. */
export function HighlightLabel({ name, center, size, colors }: HighlightLabelProps): ReactElement | null {
  const { x, y } = center;
  if (x < 0 || x > size.width || y < 0 || y > size.height) return null;

  const width = 2 * clamp(Math.min(x, size.width - x), halfWidthRange.min, halfWidthRange.max);
  const left = clamp(x - width / 2, 0, size.width - width);
  const top = y > markerDistance + height ? y - markerDistance - height : y + markerDistance;
  return (
    <View className="absolute items-center" style={{ left, top, width }}>
      <View
        className="max-w-full justify-center rounded-full px-2.5"
        style={{ height, backgroundColor: colors.foreground }}
      >
        <Text variant="badge" allowFontScaling={false} numberOfLines={1} style={{ color: colors.card }}>
          {name}
        </Text>
      </View>
    </View>
  );
}
