import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/useTheme';

import { GradientFill } from './GradientFill';
import { Text } from './Text';
import { useIsSmallScreen } from './useIsSmallScreen';

/** The app icon above the wordmark or, on a small screen, beside it. */
export function Logo(): ReactElement {
  const color = useThemeColors()['on-accent'];
  const isSmallScreen = useIsSmallScreen();
  const iconSize = isSmallScreen ? 44 : 64;
  return (
    <View className={isSmallScreen ? 'flex-row items-center gap-2.5' : 'items-center gap-2'}>
      <View aria-hidden style={{ width: iconSize, height: iconSize }}>
        <GradientFill radius={isSmallScreen ? 'input' : 'card'} />
        <View>
          <Svg width={iconSize} height={iconSize} viewBox="0 0 64 64">
            <Path
              d="M20 46V30a12 12 0 0 1 24 0v16"
              fill="none"
              stroke={color}
              strokeWidth={4.5}
              strokeLinecap="round"
            />
            <Circle cx={32} cy={38} r={4.5} fill={color} />
          </Svg>
        </View>
      </View>
      <Text variant="wordmark" role="heading">
        alcove
      </Text>
    </View>
  );
}
