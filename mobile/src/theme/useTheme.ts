import { useColorScheme } from 'nativewind';

import { themeColors, type ThemeColors } from './colors';

export function useThemeName(): keyof typeof themeColors {
  return useColorScheme().colorScheme === 'dark' ? 'dark' : 'light';
}

/** Colour values for props that take no class name, such as an SVG fill. */
export function useThemeColors(): ThemeColors {
  return themeColors[useThemeName()];
}
