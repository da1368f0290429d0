// The gestures that magnify something as large as the screen.

import { useWindowDimensions, type ViewStyle } from 'react-native';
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

/** Stops a shift before the picture's edge comes on screen. */
function withinEdges(shift: number, side: number, scale: number): number {
  'worklet';
  const slack = (side * (scale - 1)) / 2;
  return clamp(shift, -slack, slack);
}

export function useZoom({ isZoomed, onZoomChange }: ZoomState): Zoom {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const next = clamp(scale.value * scaleChange, 1, MAX_SCALE);
      const growth = next / scale.value - 1;
      // What is between the fingers stays there.
      const shiftX = x.value + (x.value + width / 2 - focalX) * growth;
      const shiftY = y.value + (y.value + height / 2 - focalY) * growth;
      x.value = withinEdges(shiftX, width, next);
      y.value = withinEdges(shiftY, height, next);
      scale.value = next;
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.value > 1));

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      x.value = withinEdges(x.value + changeX, width, scale.value);
      y.value = withinEdges(y.value + changeY, height, scale.value);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(tap => {
      const next = isZoomed ? 1 : TAPPED_SCALE;
      scale.value = withTiming(next);
      x.value = withTiming((width / 2 - tap.x) * (next - 1));
      y.value = withTiming((height / 2 - tap.y) * (next - 1));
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
