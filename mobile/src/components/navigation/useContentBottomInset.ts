import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const tabBarHeight = 64;
const minimumBottomMargin = 12;
const contentGap = 16;

/** The distance from the bottom edge of the screen to the tab bar or a footer. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, minimumBottomMargin);
}

/** The padding that keeps content clear of the home indicator and, on a tab, of the floating tab bar. */
export function useContentBottomInset(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + (isInsideTabs ? tabBarHeight : 0) + contentGap;
}
