// A ride's first photos in a grid, which opens all of them on the whole screen.

import type { AlbumPhoto } from '@softpedal/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Album } from '../../../hooks/recording/useAlbum';
import type { RideMedium } from '../../../hooks/recording/useRideMedia';
import { uploadStateOf } from '../../../outbox/uploads';
import { spacing } from '../../../theme/tokens';
import Badge from '../../basics/Badge';
import PhotoTile from '../../media/PhotoTile';
import PhotoViewer from '../../media/PhotoViewer';
import OwnPhotoMarks from './OwnPhotoMarks';
import PhotoActions from './PhotoActions';

interface RidePhotosProps {
  own: RideMedium[];
  album: Album | null;
}

const MAX_TILES = 12;

export default function RidePhotos({
  own,
  album,
}: RidePhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const close = (): void => setOpenId(null);
  const isLocked = (photo: RideMedium): boolean =>
    album !== null && !photo.inAlbum;
  const photos = [...own, ...(album?.ofOthers ?? [])];
  if (photos.length === 0) return null;

  function labelOf(photo: RideMedium | AlbumPhoto): string {
    if ('owner' in photo)
      return t('tracks.album.photoBy', { name: photo.owner.displayName });
    return [
      t(isLocked(photo) ? 'tracks.album.privatePhoto' : 'media.photo'),
      t(`recording.uploads.states.${uploadStateOf(photo.upload)}`),
    ].join(', ');
  }

  function marksOf(photo: RideMedium | AlbumPhoto, index: number): ReactNode {
    if (index === MAX_TILES - 1 && photos.length > MAX_TILES)
      return <Badge tone="quiet" label={`+${photos.length - MAX_TILES}`} />;
    if ('owner' in photo) return null;
    return <OwnPhotoMarks photo={photo} isLocked={isLocked(photo)} />;
  }

  return (
    <View style={styles.grid}>
      {photos.slice(0, MAX_TILES).map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <PhotoTile
            mediaId={photo.id}
            label={labelOf(photo)}
            onPress={() => setOpenId(photo.id)}
            style={styles.tile}
          >
            {marksOf(photo, index)}
          </PhotoTile>
        </View>
      ))}
      {openId !== null && (
        <PhotoViewer
          mediaIds={photos.map(({ id }) => id)}
          startId={openId}
          onClose={close}
          actions={shownId => {
            const photo = photos.find(({ id }) => id === shownId);
            return (
              photo && (
                <PhotoActions photo={photo} album={album} onChanged={close} />
              )
            );
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  tile: { aspectRatio: 1 },
});
