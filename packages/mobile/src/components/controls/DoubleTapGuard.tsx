// Covers the spot under the thumb for a moment after each press, so that the
// second half of a double tap hits nothing, whatever has appeared there since.

import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useDevice } from '../../context/RuntimeContext';
import { target } from '../../theme/tokens';

export const DOUBLE_TAP_MS = 350;
const REACH = target.thumb;

interface Spot {
  left: number;
  top: number;
}

/** Says whether a press counts. A screen reader's has no place, and always does. */
type AdmitPress = (event?: GestureResponderEvent) => boolean;

export const AdmitPressContext = createContext<AdmitPress>(() => true);

export default function DoubleTapGuard({
  children,
}: PropsWithChildren): ReactElement {
  const { clock } = useDevice();
  const [covered, setCovered] = useState<Spot | null>(null);
  // On a busy phone the second tap can land before the cover is drawn.
  const pressed = useRef<Spot | null>(null);

  const admitPress = useCallback<AdmitPress>(event => {
    const { pageX: left, pageY: top } = event?.nativeEvent ?? {};
    if (!left || !top) return true;
    const last = pressed.current;
    if (last && Math.hypot(left - last.left, top - last.top) < REACH)
      return false;
    pressed.current = { left, top };
    setCovered(pressed.current);
    return true;
  }, []);

  useEffect(() => {
    if (!covered) return;
    return clock.after(DOUBLE_TAP_MS, () => {
      pressed.current = null;
      setCovered(null);
    });
  }, [clock, covered]);

  return (
    <AdmitPressContext value={admitPress}>
      {children}
      {covered && (
        <View style={[StyleSheet.absoluteFill, styles.frame]}>
          <View collapsable={false} style={[styles.cover, covered]} />
        </View>
      )}
    </AdmitPressContext>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'box-none' },
  cover: {
    position: 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    margin: -REACH,
  },
});
