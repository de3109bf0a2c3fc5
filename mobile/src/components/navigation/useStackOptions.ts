import type { NativeStackNavigationOptions } from 'expo-router';

import { useThemeColors } from '@/theme/useTheme';

/** Screens draw their own headers, and the theme's background shows during transitions. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { background } = useThemeColors();
  return { headerShown: false, contentStyle: { backgroundColor: background } };
}
