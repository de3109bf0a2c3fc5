import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useContentBottomInset } from '@/components/navigation/useContentBottomInset';

/** The scrollable area that a loading, empty or error state takes instead of the plan. */
export function MapMessage({ children }: PropsWithChildren): ReactElement {
  const bottomInset = useContentBottomInset();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}>
      <View className="grow px-5">{children}</View>
    </ScrollView>
  );
}
