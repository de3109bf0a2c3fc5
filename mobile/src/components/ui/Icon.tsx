import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useThemeColors } from '@/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  tone?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon: the enclosing control carries the accessibility label. */
export function Icon({ icon: Glyph, tone = 'foreground', size = 20, isFilled }: IconProps): ReactElement {
  const color = useThemeColors()[tone];
  return (
    <View aria-hidden>
      <Glyph color={color} fill={isFilled ? color : 'none'} size={size} />
    </View>
  );
}
