// The gestures that magnify a picture that is fitted to the screen.

import { useEffect } from 'react';
import { Image, useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface ZoomState {
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

interface Zoom {
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

const TAPPED_SCALE = 2.5;
const MAX_SCALE = 5;

export function useZoom(
  uri: string | null | undefined,
  { isZoomed, onZoomChange }: ZoomState
): Zoom {
  const { width, height } = useWindowDimensions();
  const screen = { width, height };
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const fitted = useSharedValue(screen);

  useEffect(() => {
    if (!uri) return;
    Image.getSize(uri, (wide, high) => {
      const fit = Math.min(width / wide, height / high);
      fitted.value = { width: wide * fit, height: high * fit };
    });
  }, [fitted, height, uri, width]);

  /** Stops a shift before the picture's edge comes on screen. */
  function withinEdges(
    shift: number,
    side: 'width' | 'height',
    atScale: number
  ): number {
    'worklet';
    const slack = Math.max(fitted.value[side] * atScale - screen[side], 0) / 2;
    return clamp(shift, -slack, slack);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const next = clamp(scale.value * scaleChange, 1, MAX_SCALE);
      const growth = next / scale.value - 1;
      // What is between the fingers stays there.
      const shiftX = x.value + (x.value + width / 2 - focalX) * growth;
      const shiftY = y.value + (y.value + height / 2 - focalY) * growth;
      x.value = withinEdges(shiftX, 'width', next);
      y.value = withinEdges(shiftY, 'height', next);
      scale.value = next;
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.value > 1));

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      x.value = withinEdges(x.value + changeX, 'width', scale.value);
      y.value = withinEdges(y.value + changeY, 'height', scale.value);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(tap => {
      const next = isZoomed ? 1 : TAPPED_SCALE;
      const shiftX = (width / 2 - tap.x) * (next - 1);
      const shiftY = (height / 2 - tap.y) * (next - 1);
      scale.value = withTiming(next);
      x.value = withTiming(withinEdges(shiftX, 'width', next));
      y.value = withTiming(withinEdges(shiftY, 'height', next));
      scheduleOnRN(onZoomChange, next > 1);
    });

  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: x.value },
      { translateY: y.value },
      { scale: scale.value },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), style };
}
