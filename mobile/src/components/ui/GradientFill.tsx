import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { accentGradient } from '@/theme/colors';
import { radii } from '@/theme/tokens';

/** Fills its parent with the accent gradient. Render it as the first child. */
export function GradientFill({ radius = 'full' }: { radius?: keyof typeof radii }): ReactElement {
  return (
    <LinearGradient
      {...accentGradient}
      start={{ x: 0, y: 0.1 }}
      end={{ x: 1, y: 0.9 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radii[radius] }]}
    />
  );
}
