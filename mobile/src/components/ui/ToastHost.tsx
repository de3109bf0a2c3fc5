import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '@/stores/toastStore';
import { shadows } from '@/theme/colors';
import { durationsMs } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

const toneIcons = { success: CircleCheck, error: CircleAlert, info: Info };
const displayTimeMs = 4000;
const actionDisplayTimeMs = 8000;

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 20, right: 20, alignItems: 'center', pointerEvents: 'box-none' },
});

/** Shows the current toast at the top, clear of the keyboard, sheets and each screen's main action. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? actionDisplayTimeMs : displayTimeMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'info', action } = toast;

  return (
    <Animated.View
      key={message}
      entering={FadeInUp.duration(durationsMs.medium)}
      style={[styles.container, { top: insets.top + 8 }]}
    >
      <View
        className="max-w-full flex-row items-center gap-4 rounded-sheet bg-inverse px-4"
        style={shadows.floating}
      >
        <Pressable
          role="alert"
          onPress={dismissToast}
          className="min-h-12 shrink flex-row items-center gap-2.5 py-2.5"
        >
          <Icon icon={toneIcons[tone]} tone="on-inverse" size={18} />
          <Text variant="chip" tone="on-inverse" className="shrink">
            {message}
          </Text>
        </Pressable>
        {action && (
          <Pressable
            role="button"
            className="min-h-12 max-w-[45%] justify-center active:opacity-60"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text variant="control" tone="on-inverse" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
