// A labelled button. `text` is the bare blue kind that sits in a row or header.

import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type Glyph } from '../basics/Icon';
import Touchable from './Touchable';

const LOOKS = {
  primary: { fill: 'accentFill', ink: 'onFill' },
  secondary: { fill: 'tile', ink: 'text' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
  good: { fill: 'goodTint', ink: 'good' },
  warning: { fill: 'warningTint', ink: 'warning' },
  text: { fill: null, ink: 'accent' },
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  look?: keyof typeof LOOKS;
  glyph?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** Makes it one of a group of answers, given or not. */
  checked?: boolean;
  /** For a screen reader, where the label alone says too little. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  look = 'primary',
  glyph,
  busy,
  disabled,
  checked,
  spokenLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppearance();
  const { fill, ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colors[ink]} />}
      {!busy && glyph && <Icon glyph={glyph} color={ink} />}
      <AppText variant="strong" color={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    minHeight: target.thumb,
    minWidth: target.thumb,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.xs,
    borderRadius: radius.m,
  },
  label: { flexShrink: 1 },
});
