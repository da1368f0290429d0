// A marker on the map: a coloured disc with a white rim, and an icon or a few letters.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, type ColorName } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type Glyph } from '../basics/Icon';

export const PIN_SIZE = 32;

export interface PinDiscProps {
  fill: ColorName;
  glyph?: Glyph;
  text?: string;
  size?: number;
}

export default function PinDisc({
  fill,
  glyph,
  text,
  size = PIN_SIZE,
}: PinDiscProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: colors[fill],
          borderColor: colors.onFill,
        },
      ]}
    >
      {glyph && <Icon glyph={glyph} color="onFill" size={size / 2} />}
      {text !== undefined && (
        <AppText variant="label" color="onFill" allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
  },
});
