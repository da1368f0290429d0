// A drawing that takes sideways drags, and leaves upward ones to the sheet.

import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface DragSurfaceProps {
  label: string;
  valueText?: string;
  height: number;
  /** Where the finger is and how far it just moved, as shares of the width. */
  onDrag(at: number, by: number): void;
  onRelease?(): void;
  /** A screen reader's swipe up or down. */
  onStep(direction: 1 | -1): void;
  children(width: number): ReactNode;
}

// The sheet claims a drag after 8 points or more, so this must do so sooner.
const CLAIM_AFTER = 4;
const YIELD_AFTER = 8;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

export default function DragSurface({
  label,
  valueText,
  height,
  onDrag,
  onRelease,
  onStep,
  children,
}: DragSurfaceProps): ReactElement {
  const [width, setWidth] = useState(0);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-CLAIM_AFTER, CLAIM_AFTER])
    .failOffsetY([-YIELD_AFTER, YIELD_AFTER])
    .onChange(({ x, changeX }) => onDrag(x / width, changeX / width))
    .onFinalize(() => onRelease?.());

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && children(width)}
      </View>
    </GestureDetector>
  );
}
