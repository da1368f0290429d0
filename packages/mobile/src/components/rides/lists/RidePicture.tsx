// The square at the head of a ride's row: its route or track, or else an icon.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { radius } from '../../../theme/tokens';
import Icon, { type Glyph } from '../../basics/Icon';
import LineThumbnail from '../../basics/LineThumbnail';

interface RidePictureProps {
  thumbnail?: string | string[];
  glyph: Glyph;
}

const SIZE = 52;

export default function RidePicture({
  thumbnail,
  glyph,
}: RidePictureProps): ReactElement {
  const { colors } = useAppearance();
  if (thumbnail) return <LineThumbnail lines={thumbnail} size={SIZE} />;
  return (
    <View style={[styles.tile, { backgroundColor: colors.tile }]}>
      <Icon glyph={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: radius.m,
  },
});
