import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MapIcon from 'lucide-react-native/icons/map';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useToastClearance } from '@/components/ui/useToastClearance';
import { playSelectionHaptic } from '@/services/haptics';
import { shadows } from '@/theme/colors';
import { compactMaxFontScale } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { tabBarHeight, useBottomMargin } from './useContentBottomInset';

const tabs = [
  { name: 'index', icon: LayoutDashboard },
  { name: 'map', icon: MapIcon },
  { name: 'scan', icon: ScanLine },
  { name: 'people', icon: Users },
  { name: 'settings', icon: Settings },
] as const;

const fadeOverhang = 12;

interface TabButtonProps {
  tab: (typeof tabs)[number];
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`navigation.tabs.${tab.name}`);
  const tone = isSelected ? 'primary' : 'secondary';

  return (
    <PressableScale
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      containerClassName="flex-1"
      className="items-center justify-center gap-0.5 px-0.5"
    >
      {tab.name === 'scan' ? (
        <View className="-top-2.5 h-14 w-14 items-center justify-center rounded-full" style={shadows.accent}>
          <GradientFill />
          <Icon icon={tab.icon} tone="on-accent" size={26} />
        </View>
      ) : (
        <>
          <Icon icon={tab.icon} tone={tone} size={22} />
          <Text
            variant={isSelected ? 'selectedTab' : 'tab'}
            tone={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={compactMaxFontScale}
          >
            {label}
          </Text>
        </>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});

/** Fades out the content that scrolls behind the bar, so that none shows below it. */
function ContentFade({ height }: { height: number }): ReactElement {
  const { background } = useThemeColors();
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.55]}
      style={[styles.fade, { height }]}
    />
  );
}

/** The floating tab bar. It is hidden on the scanner, which fills the screen. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const bottomMargin = useBottomMargin();
  const selectedName = state.routes[state.index]?.name;
  useToastClearance(bottomMargin + tabBarHeight + fadeOverhang);
  if (selectedName === 'scan') return null;

  function selectTab(route: { key: string; name: string }): void {
    playSelectionHaptic();
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route.name !== selectedName && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <>
      <ContentFade height={bottomMargin + tabBarHeight + fadeOverhang} />
      <View
        role="tablist"
        className="absolute inset-x-3.5 flex-row rounded-full border border-border bg-card px-1"
        style={[shadows.floating, { bottom: bottomMargin, height: tabBarHeight }]}
      >
        {tabs.map((tab) => {
          const route = state.routes.find(({ name }) => name === tab.name);
          return (
            route && (
              <TabButton
                key={tab.name}
                tab={tab}
                isSelected={tab.name === selectedName}
                onPress={() => selectTab(route)}
              />
            )
          );
        })}
      </View>
    </>
  );
}
