import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampViewport,
  getFittedViewport,
  getViewportTransform,
  panViewport,
  zoomViewport,
  type PlanFrame,
  type Point,
  type Viewport,
} from '@/lib/viewport';
import { durationsMs } from '@/theme/tokens';

interface PlanViewport {
  /** The viewport to draw. It changes only when a gesture or an animation ends. */
  viewport: Viewport;
  gesture: ComposedGesture;
  /** For two nested views around the drawing. Together they move it from `viewport` to the fingers. */
  outerStyle: AnimatedStyle<ViewStyle>;
  innerStyle: ViewStyle;
  animateTo: (target: Viewport) => void;
  zoomBy: (factor: number, focus?: Point) => void;
}

export const zoomStep = 2;
const flingSeconds = 0.12;
const maxTapDistance = 12;
const maxDoubleTapDelayMs = 220;
const timingConfig = { duration: durationsMs.medium, easing: Easing.out(Easing.cubic) };

/** Pans and zooms on the UI thread. `onTap` receives a screen point and the viewport at that moment. */
export function usePlanViewport(
  frame: PlanFrame,
  onTap: (point: Point, viewport: Viewport) => void,
): PlanViewport {
  const fittedViewport = getFittedViewport(frame.bounds);
  const [viewport, setViewport] = useState(fittedViewport);
  const liveViewport = useSharedValue({ ...fittedViewport });
  const activeGestureCount = useSharedValue(0);

  function animateTo(target: Viewport): void {
    'worklet';
    const clampedTarget = clampViewport(target, frame);
    liveViewport.set(
      withTiming({ ...clampedTarget }, timingConfig, (isFinished) => {
        if (isFinished) scheduleOnRN(setViewport, clampedTarget);
      }),
    );
  }

  function zoomBy(factor: number, focus = { x: frame.size.width / 2, y: frame.size.height / 2 }): void {
    animateTo(zoomViewport(liveViewport.get(), factor, focus, frame));
  }

  function startGesture(): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  }

  function endGesture(flingOffset: Point): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) animateTo(panViewport(liveViewport.get(), flingOffset, frame));
  }

  const pan = Gesture.Pan()
    .withTestId('plan-pan')
    .averageTouches(true)
    .onStart(() => startGesture())
    .onChange(({ changeX, changeY }) => {
      liveViewport.set(panViewport(liveViewport.get(), { x: changeX, y: changeY }, frame));
    })
    .onEnd(({ velocityX, velocityY }) =>
      endGesture({ x: velocityX * flingSeconds, y: velocityY * flingSeconds }),
    );

  const pinch = Gesture.Pinch()
    .withTestId('plan-pinch')
    .onStart(() => startGesture())
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveViewport.set(zoomViewport(liveViewport.get(), scaleChange, { x: focalX, y: focalY }, frame));
    })
    .onEnd(() => endGesture({ x: 0, y: 0 }));

  const doubleTap = Gesture.Tap()
    .withTestId('plan-double-tap')
    .numberOfTaps(2)
    .maxDelay(maxDoubleTapDelayMs)
    .maxDistance(2 * maxTapDistance)
    .runOnJS(true)
    .onStart(({ x, y }) => zoomBy(viewport.zoom < frame.maxZoom ? zoomStep : 1 / frame.maxZoom, { x, y }));

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .maxDistance(maxTapDistance)
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x, y }, liveViewport.get()));

  // The outer transform depends only on the fingers, and the inner one only on React state. So the new drawing
  // and its correction appear in the same commit, where resetting a single transform would flicker for a frame.
  const outerStyle = useAnimatedStyle(() => ({
    transform: getViewportTransform(fittedViewport, liveViewport.get(), frame),
  }));
  const innerStyle = { transform: getViewportTransform(viewport, fittedViewport, frame) };

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  return { viewport, gesture, outerStyle, innerStyle, animateTo, zoomBy };
}
