import type { ReactElement } from 'react';
import { View } from 'react-native';

import { statusStyles } from '@/components/space/statusStyles';
import type { StatusFormatter } from '@/components/space/useStatusFormatter';
import { Text } from '@/components/ui/Text';
import type { SpaceState } from '@/lib/spaceStatus';
import type { Bounds } from '@/lib/viewport';
import type { ThemeColors } from '@/theme/colors';
import { tones } from '@/theme/tones';

interface RoomLabelProps {
  state: SpaceState;
  bounds: Bounds;
  colors: ThemeColors;
  formatter: StatusFormatter;
  /** Called by screen readers. Touches go to the plan's tap gesture. */
  onActivate: () => void;
}

const minWidthForSeats = 90;
const minWidthForRegularDetail = 68;
const minHeightForTwoLines = { detail: 56, name: 76 };

export function RoomLabel({ state, bounds, colors, formatter, onActivate }: RoomLabelProps): ReactElement {
  const { minX: left, minY: top, width, height } = bounds;
  const textStyle = { color: colors[tones[statusStyles[state.status].tone].color] };
  // The text has to fit the room. The list view has the same content at any text size.
  const textProps = { allowFontScaling: false, className: 'max-w-full text-center', style: textStyle };
  return (
    <View
      accessible
      role="button"
      aria-label={`${state.space.name}, ${formatter.formatStatus(state)}`}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      className="absolute items-center justify-center px-px"
      style={{ left, top, width, height }}
    >
      <Text variant="control" numberOfLines={height >= minHeightForTwoLines.name ? 2 : 1} {...textProps}>
        {state.space.name}
      </Text>
      <Text
        variant={width < minWidthForRegularDetail ? 'planLabel' : 'footnote'}
        numberOfLines={height >= minHeightForTwoLines.detail ? 2 : 1}
        {...textProps}
      >
        {formatter.formatRoomDetail(state, width < minWidthForSeats)}
      </Text>
    </View>
  );
}
