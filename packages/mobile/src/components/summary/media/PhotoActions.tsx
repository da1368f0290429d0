// The viewer's buttons for a ride's photo: one's own, or another rider's.

import { useNavigation } from '@react-navigation/native';
import type { AlbumPhoto } from '@softpedal/shared';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Album } from '../../../hooks/recording/useAlbum';
import type { RideMedium } from '../../../hooks/recording/useRideMedia';
import { spacing } from '../../../theme/tokens';
import Avatar from '../../basics/Avatar';
import RoundButton from '../../controls/RoundButton';
import Touchable from '../../controls/Touchable';
import DeleteMediumButton from './DeleteMediumButton';

interface PhotoActionsProps {
  photo: RideMedium | AlbumPhoto;
  album: Album | null;
  /** Called after a change, which the grid behind the viewer shows. */
  onChanged(): void;
}

export default function PhotoActions({
  photo,
  album,
  onChanged,
}: PhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if ('owner' in photo) {
    const { owner } = photo;
    return (
      <Touchable
        aria-label={owner.displayName}
        onPress={() => navigation.navigate('Rider', { userId: owner.id })}
      >
        <Avatar {...owner} />
      </Touchable>
    );
  }

  const { id, inAlbum } = photo;
  return (
    <View style={styles.row}>
      {album && (
        <RoundButton
          glyph={inAlbum ? Lock : Users}
          label={t(inAlbum ? 'tracks.album.takeOut' : 'tracks.album.share')}
          onPress={() => {
            album.setInAlbum(id, !inAlbum);
            onChanged();
          }}
        />
      )}
      <DeleteMediumButton look="tile" medium={photo} onConfirmed={onChanged} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
});
