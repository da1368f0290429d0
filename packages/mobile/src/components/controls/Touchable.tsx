// Anything that can be pressed: it dims under the thumb and when disabled, and
// takes a double tap for one press.

import { useContext, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { AdmitPressContext } from './DoubleTapGuard';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** For a control that is meant to be tapped quickly, such as Undo. */
  repeats?: boolean;
}

export default function Touchable({
  style,
  repeats,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const admitPress = useContext(AdmitPressContext);
  return (
    <Pressable
      role="button"
      onPress={event => {
        if (repeats || admitPress(event)) onPress?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
