// A rider's photo, or the initials of a rider or group on their own colour.

import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { initials } from '../../helpers/names';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import { avatarFills, radius, target } from '../../theme/tokens';
import AppText from './AppText';

interface AvatarProps {
  id: string;
  displayName: string;
  photoUrl?: string | null;
  size?: number;
}

export default function Avatar({
  id,
  displayName,
  photoUrl = null,
  size = target.thumb,
}: AvatarProps): ReactElement {
  const uri = useMediaUri(photoUrl, 'thumbnail');
  const backgroundColor =
    avatarFills[parseInt(id.slice(-4), 16) % avatarFills.length];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor }]}
    >
      <AppText
        variant="strong"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials(displayName)}
      </AppText>
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
