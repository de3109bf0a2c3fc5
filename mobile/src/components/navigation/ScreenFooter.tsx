import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useMeasuredHeight } from '@/components/ui/useMeasuredHeight';
import { useToastClearance } from '@/components/ui/useToastClearance';

import { useBottomMargin } from './useContentBottomInset';

export function ScreenFooter({
  hasDivider,
  children,
}: PropsWithChildren<{ hasDivider: boolean }>): ReactElement {
  const bottomMargin = useBottomMargin();
  const [height, handleLayout] = useMeasuredHeight();
  useToastClearance(useIsFocused() ? height : 0);

  return (
    <View
      onLayout={handleLayout}
      className={clsx('gap-1.5 border-t px-5 pt-2.5', hasDivider ? 'border-border' : 'border-transparent')}
      style={{ paddingBottom: bottomMargin }}
    >
      {children}
    </View>
  );
}
