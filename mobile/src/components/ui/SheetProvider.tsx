import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useSheetCountStore = create(() => ({ count: 0 }));

function changeSheetCount(difference: number): void {
  useSheetCountStore.setState(({ count }) => ({ count: count + difference }));
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

/** Wraps a presented sheet. It is a sibling of the screens, because VoiceOver skips only a modal view's siblings. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  useEffect(() => {
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, []);

  return (
    <View aria-modal collapsable={false} style={styles.container}>
      {children}
    </View>
  );
}

/** Presents sheets above `children`, and meanwhile hides those from TalkBack, which has no modal views. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const isCovered = useSheetCountStore(({ count }) => count > 0);
  return (
    <BottomSheetModalProvider>
      <View
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        className="flex-1"
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
