// An icon on a grey disc, as at the start of a row.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, target, type ColorName } from '../../theme/tokens';
import Icon, { type Glyph } from './Icon';

interface IconDiscProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

export default function IconDisc({
  glyph,
  size = target.thumb,
  color,
}: IconDiscProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors.tile },
      ]}
    >
      <Icon glyph={glyph} size={Math.round(size * 0.45)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
