import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

import { useMeasuredHeight } from './useMeasuredHeight';
import { useToastClearance } from './useToastClearance';

const handleHeight = 24;

const SetFooterContext = createContext<(footer: ReactNode) => void>(() => undefined);

/**
 * Pins the main action to the bottom of the enclosing sheet, from anywhere in its content.
 * `children` render outside of that content's context providers.
 */
export function SheetFooter({ children }: PropsWithChildren): null {
  const setFooter = use(SetFooterContext);
  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [children, setFooter]);
  return null;
}

/** The scrolling content of a sheet, and its `SheetFooter`. */
export function SheetContent({
  onEscape,
  children,
}: PropsWithChildren<{ onEscape: () => void }>): ReactElement {
  const bottomPadding = useSafeAreaInsets().bottom + 20;
  const [footer, setFooter] = useState<ReactNode>(null);
  const [visibleHeight, handleLayout] = useMeasuredHeight();
  const [contentHeight, handleContentLayout] = useMeasuredHeight();
  const [footerHeight, handleFooterLayout] = useMeasuredHeight();
  // Above the keyboard, a pinned footer would cover the focused field.
  const isFooterPinned = !useIsKeyboardVisible() && Boolean(footer);
  useToastClearance(visibleHeight + handleHeight);

  return (
    <View className="flex-1" onLayout={handleLayout} onAccessibilityEscape={onEscape}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onLayout={handleContentLayout}
          className="gap-3 px-5 pt-1"
          style={{ paddingBottom: isFooterPinned ? footerHeight + 4 : bottomPadding }}
        >
          <SetFooterContext value={setFooter}>{children}</SetFooterContext>
          {isFooterPinned ? null : footer}
        </View>
      </BottomSheetScrollView>
      {isFooterPinned && (
        <View
          onLayout={handleFooterLayout}
          className={clsx(
            'absolute inset-x-0 bottom-0 border-t bg-card px-5 pt-2',
            Math.floor(contentHeight - visibleHeight) > 0 ? 'border-border' : 'border-transparent',
          )}
          style={{ paddingBottom: bottomPadding }}
        >
          {footer}
        </View>
      )}
    </View>
  );
}
