import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/components/ui/useRefreshControl';

import { OfflineBanner } from './OfflineBanner';
import { useBottomMargin, useContentBottomInset } from './useContentBottomInset';

interface ScreenProps extends PropsWithChildren {
  /** A `TopBar` on a tab, a `ScreenHeader` elsewhere. */
  header?: ReactNode;
  /** The main action, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass false for content that brings its own list, padding and `useContentBottomInset`. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const contentBottomInset = useContentBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header}
        <OfflineBanner />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 16 : contentBottomInset }}
          >
            <View className="grow gap-3 px-5">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View className="gap-1.5 px-5 pt-2" style={{ paddingBottom: bottomMargin }}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
