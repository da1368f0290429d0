// One pill that can be pressed.

import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import type { Action } from './Button';
import Touchable from './Touchable';

interface ChipProps extends Action, AccessibilityProps {
  isDark?: boolean;
}

export default function Chip({
  label,
  isDark,
  ...touchable
}: ChipProps): ReactElement {
  const { colors } = useAppearance();
  const backgroundColor = isDark ? colors.text : colors.tile;
  return (
    <Touchable {...touchable} style={styles.target}>
      <View style={[styles.chip, { backgroundColor }]}>
        <AppText variant="label" color={isDark ? 'ground' : 'text'} centered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: target.thumb,
    minWidth: target.thumb,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.s,
    borderRadius: radius.round,
  },
});
