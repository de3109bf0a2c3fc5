import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** Scrolls sideways across the page padding, or wraps onto further lines. */
export function ChipRow({ children, isWrapping }: PropsWithChildren<{ isWrapping?: boolean }>): ReactElement {
  if (isWrapping) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;

  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
