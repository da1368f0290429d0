// A photo cropped to its frame, which is grey until the file is on the phone.

import { mediaPath } from '@softpedal/shared';
import ImageGlyph from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import { radius } from '../../theme/tokens';
import Icon from '../basics/Icon';
import Touchable from '../controls/Touchable';

interface PhotoTileProps {
  mediaId: string;
  /** Gives the tile its size. */
  style: StyleProp<ViewStyle>;
  label?: string;
  onPress(): void;
  onLongPress?(): void;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export default function PhotoTile({
  mediaId,
  style,
  label,
  onPress,
  onLongPress,
  children,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const uri = useMediaUri(mediaPath(mediaId), 'thumbnail');
  return (
    <Touchable
      aria-label={label ?? t('media.photo')}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.tile, { backgroundColor: colors.tile }, style]}
    >
      {uri && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children ||
        (!uri && <Icon glyph={ImageGlyph} color="quiet" size={24} />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
    overflow: 'hidden',
  },
});
