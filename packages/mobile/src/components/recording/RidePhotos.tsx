// A ride's photos in a grid, which opens them on the whole screen.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RideMedium } from '../../hooks/recording/useRideMedia';
import { uploadStateOf } from '../../outbox/uploads';
import { spacing } from '../../theme/tokens';
import PhotoTile from '../media/PhotoTile';
import PhotoViewer from '../media/PhotoViewer';
import DeleteMediumButton from './DeleteMediumButton';
import UploadBadge from './UploadBadge';

interface RidePhotosProps {
  photos: RideMedium[];
}

export default function RidePhotos({
  photos,
}: RidePhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const close = (): void => setOpenId(null);
  if (photos.length === 0) return null;

  return (
    <View style={styles.grid}>
      {photos.map(({ id, upload }) => (
        <View key={id} style={styles.cell}>
          <PhotoTile
            mediaId={id}
            label={[
              t('media.photo'),
              t(`recording.uploads.states.${uploadStateOf(upload)}`),
            ].join(', ')}
            onPress={() => setOpenId(id)}
            style={styles.tile}
          >
            <View style={styles.state}>
              <UploadBadge upload={upload} />
            </View>
          </PhotoTile>
        </View>
      ))}
      {openId !== null && (
        <PhotoViewer
          mediaIds={photos.map(({ id }) => id)}
          startId={openId}
          onClose={close}
          actions={shownId => {
            const shown = photos.find(({ id }) => id === shownId);
            return (
              shown && (
                <DeleteMediumButton
                  look="tile"
                  medium={shown}
                  onConfirmed={close}
                />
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
  cell: { width: '33.3%', padding: spacing.xs },
  tile: { aspectRatio: 1 },
  state: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    maxWidth: '92%',
  },
});
