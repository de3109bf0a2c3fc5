import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps extends PropsWithChildren {
  isWrapping?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Scrolls sideways across the page padding, or wraps onto further lines. */
export function ChipRow({ children, isWrapping, scrollRef }: ChipRowProps): ReactElement {
  if (isWrapping) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;

  return (
    <View className="-mx-5">
      <ScrollView
        ref={scrollRef}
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
