import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredHeight } from '@/components/ui/useMeasuredHeight';
import { useRefreshControl } from '@/components/ui/useRefreshControl';

import { OfflineBanner } from './OfflineBanner';
import { ScreenFooter } from './ScreenFooter';
import { useContentBottomInset } from './useContentBottomInset';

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
  const contentBottomInset = useContentBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [visibleHeight, handleLayout] = useMeasuredHeight();
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header}
        <OfflineBanner />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onLayout={handleLayout}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 16 : contentBottomInset }}
          >
            <View className="grow gap-3 px-5">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <ScreenFooter hasDivider={Math.floor(contentHeight - visibleHeight) > 0}>{footer}</ScreenFooter>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
