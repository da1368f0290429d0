// A round icon button: grey in a header, or floating over a map.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { floatingShadow, radius, target } from '../../theme/tokens';
import Icon, { type Glyph } from '../basics/Icon';
import type { Action } from './Button';
import Touchable from './Touchable';

const LOOKS = {
  tile: { fill: 'tile', ink: 'text' },
  floating: { fill: 'card', ink: 'text' },
  primary: { fill: 'accentFill', ink: 'onFill' },
  bare: { fill: null, ink: 'text' },
} as const;

interface RoundButtonProps extends Action {
  glyph: Glyph;
  look?: keyof typeof LOOKS;
  size?: number;
  disabled?: boolean;
  repeats?: boolean;
}

export default function RoundButton({
  label,
  onPress,
  glyph,
  look = 'tile',
  size = target.thumb,
  disabled,
  repeats,
}: RoundButtonProps): ReactElement {
  const { colors } = useAppearance();
  const { fill, ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        look === 'floating' && floatingShadow,
      ]}
    >
      <Icon glyph={glyph} color={ink} size={Math.round(size * 0.47)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
