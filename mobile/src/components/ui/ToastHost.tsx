import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore, type Toast, type ToastAction } from '@/stores/toastStore';
import { shadows } from '@/theme/colors';
import { durationsMs } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { useMaxToastClearance } from './useToastClearance';

const toneIcons = { success: CircleCheck, error: CircleAlert, info: Info };
const displayTimeMs = 4000;
const actionDisplayTimeMs = 8000;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  row: { alignItems: 'center', paddingHorizontal: 20, paddingVertical: 8, pointerEvents: 'box-none' },
  spacer: { flexShrink: 1, pointerEvents: 'none' },
});

function ActionButton({ label, onPress }: ToastAction): ReactElement {
  return (
    <Pressable
      role="button"
      className="min-h-12 shrink justify-center active:opacity-60"
      onPress={() => {
        dismissToast();
        onPress();
      }}
    >
      <Text variant="control" tone="on-inverse" className="underline">
        {label}
      </Text>
    </Pressable>
  );
}

function ToastPill({ message, tone = 'info', action, secondaryAction }: Toast): ReactElement {
  return (
    <View
      className={clsx(
        'max-w-full rounded-sheet bg-inverse px-4',
        !secondaryAction && 'flex-row items-center gap-4',
      )}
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
        <View
          className={clsx(
            'flex-row flex-wrap justify-end gap-x-6',
            secondaryAction ? '-mt-2' : 'max-w-[45%]',
          )}
        >
          {secondaryAction && <ActionButton {...secondaryAction} />}
          <ActionButton {...action} />
        </View>
      )}
    </View>
  );
}

/** Shows the current toast just above the tab bar, a screen's footer, a sheet or the keyboard. */
export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const clearance = Math.max(useMaxToastClearance(), insets.bottom);
  const { language } = useTranslation().i18n;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? actionDisplayTimeMs : displayTimeMs);
    return () => clearTimeout(timer);
  }, [toast]);

  // A toast holds translated text, so it must not outlast its language.
  useEffect(() => dismissToast, [language]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top }]}>
      {toast && (
        <Animated.View
          key={toast.message}
          entering={FadeInDown.duration(durationsMs.medium)}
          style={styles.row}
        >
          <ToastPill {...toast} />
        </Animated.View>
      )}
      <View style={[styles.spacer, { height: clearance }]} />
    </KeyboardAvoidingView>
  );
}
