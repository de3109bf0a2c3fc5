import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

interface ChipRowProps extends PropsWithChildren {
  isWrapping?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/**
 * Scrolls sideways across the page padding, or wraps onto further lines. On Android, a sheet's
 * pan gesture would take the drag from React Native's own ScrollView.
 */
export function ChipRow({ children, isWrapping, scrollRef }: ChipRowProps): ReactElement {
  if (isWrapping) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;

  return (
    <View className="-mx-5">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingHorizontal: 20 }}
      >
        {children}
      </ScrollView>
    </View>
  );
}
