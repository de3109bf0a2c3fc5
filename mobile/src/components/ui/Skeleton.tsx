import { clsx } from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { ListGroup } from './ListGroup';

const pulseDurationMs = 800;

/** A pulsing block. `className` gives its size and corner radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ flex: 1, opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: pulseDurationMs }), -1, true));
  }, [opacity]);

  return (
    <View className={clsx('overflow-hidden', className)}>
      <Animated.View style={animatedStyle}>
        <View className="flex-1 bg-border" />
      </Animated.View>
    </View>
  );
}

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3 px-3.5">
          <Skeleton className="h-10 w-10 rounded-input" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-2/5 rounded-full" />
            <Skeleton className="h-3 w-3/5 rounded-full" />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
