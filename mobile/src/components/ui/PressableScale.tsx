import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs, pressedScale } from '@/theme/tokens';

interface PressableScaleProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  children: ReactNode;
  /** Positions the control in its parent. `className` and `style` draw the surface that scales. */
  containerClassName?: string;
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({
  children,
  className,
  containerClassName,
  style,
  ...props
}: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ flexGrow: 1, transform: [{ scale: scale.get() }] }));

  function animateScale(target: number): void {
    scale.set(withTiming(target, { duration: durationsMs.short }));
  }

  return (
    <Pressable
      role="button"
      className={clsx('active:opacity-80', containerClassName)}
      onPressIn={() => animateScale(pressedScale)}
      onPressOut={() => animateScale(1)}
      {...props}
    >
      <Animated.View style={animatedStyle}>
        <View className={clsx('grow', className)} style={style}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
