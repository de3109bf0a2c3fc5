import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Size } from '@/lib/viewport';
import { durationsMs } from '@/theme/tokens';
import type { Schemas } from '@/types/api';

import { PhotoImage } from './PhotoImage';

interface ZoomablePhotoProps {
  photo: Schemas['Photo'];
  label: string;
  size: Size;
}

const maxScale = 4;

/** Magnifies the photo around the fingers for as long as a pinch lasts. */
export function ZoomablePhoto({ photo, label, size }: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const focusOffset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) =>
      focusOffset.set({ x: focalX - size.width / 2, y: focalY - size.height / 2 }),
    )
    .onUpdate((event) => scale.set(Math.min(Math.max(event.scale, 1), maxScale)))
    .onFinalize(() => scale.set(withTiming(1, { duration: durationsMs.medium })));

  const animatedStyle = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { translateX: focusOffset.get().x * (1 - scale.get()) },
      { translateY: focusOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <Animated.View accessible role="img" aria-label={label} style={[size, { overflow: 'hidden' }]}>
        <Animated.View style={animatedStyle}>
          <PhotoImage photo={photo} contentFit="contain" />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
