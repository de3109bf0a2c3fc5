import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/theme/useTheme';

import { Icon } from './Icon';
import { useIsSmallScreen } from './useIsSmallScreen';

/** An arch that holds a lamp over a desk, or `icon` instead. */
export function AlcoveIllustration({ icon }: { icon?: LucideIcon }): ReactElement {
  const colors = useThemeColors();
  const regularScale = icon ? 0.75 : 1;
  // On a small screen, the buttons below need the space.
  const scale = useIsSmallScreen() ? 0.55 : regularScale;
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={180 * scale} height={152 * scale} viewBox="0 0 180 152">
        <Path d="M25 148V67a65 65 0 0 1 130 0v81Z" fill={colors.illustration} />
        {!icon && (
          <G strokeWidth={4} strokeLinecap="round">
            <Path d="M76 54h28l23 53H53Z" fill={colors['on-accent']} opacity={0.35} />
            <Path d="M90 4v36" stroke={colors.primary} strokeWidth={3} />
            <Path d="M73 55a17 17 0 0 1 34 0Z" fill={colors.primary} />
            <Rect x={97} y={91} width={13} height={14} rx={3} fill={colors.primary} />
            <Path d="M47 107h86M57 107v41M123 107v41" stroke={colors.foreground} />
          </G>
        )}
        <Path d="M5 148h170" stroke={colors.foreground} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      {icon && (
        <View className="absolute pt-3">
          <Icon icon={icon} tone="primary" size={52 * scale} />
        </View>
      )}
    </View>
  );
}
