import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';

import { themeColors } from './colors';
import { useThemeName } from './useTheme';

const themeVariables = { light: vars(themeColors.light), dark: vars(themeColors.dark) };

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const themePreference = usePreferencesStore((state) => state.theme);
  const themeName = useThemeName();

  useLayoutEffect(() => colorScheme.set(themePreference), [themePreference]);

  return (
    <View className="flex-1 bg-background" style={themeVariables[themeName]}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
