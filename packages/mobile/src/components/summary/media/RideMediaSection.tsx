// A ride's photos and voice notes: the rider's own, and those in its album.

import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlbum } from '../../../hooks/recording/useAlbum';
import {
  hasFailed,
  type RideMedia,
} from '../../../hooks/recording/useRideMedia';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOffline } from '../../../store/connection';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import SectionHeader from '../../basics/SectionHeader';
import VoicePlayer from '../../media/VoicePlayer';
import UploadBadge from '../../recording/UploadBadge';
import UploadRow from '../../recording/UploadRow';
import UnsentChanges from '../../safety/UnsentChanges';
import FailureNotice from '../../states/FailureNotice';
import Notice from '../../states/Notice';
import AddPhotosButton from './AddPhotosButton';
import DeleteMediumButton from './DeleteMediumButton';
import RidePhotos from './RidePhotos';

interface RideMediaSectionProps {
  rideId: string;
  media: RideMedia;
  hasAlbum: boolean;
}

export default function RideMediaSection({
  rideId,
  media,
  hasAlbum,
}: RideMediaSectionProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const album = useAlbum(rideId, hasAlbum);
  const { items, isLoading } = media;
  const { error, refetch } = album?.error ? album : media;
  const photos = items.filter(({ kind }) => kind === 'photo');
  const unshared = photos.filter(photo => !photo.inAlbum && !hasFailed(photo));
  const isEmpty = items.length === 0 && !album?.ofOthers.length;

  return (
    <View style={styles.frame}>
      <SectionHeader
        title={t(album ? 'tracks.album.title' : 'recording.summary.media')}
        trailing={<AddPhotosButton rideId={rideId} />}
      />
      {!isOffline && <FailureNotice error={error} onRetry={refetch} />}
      {isEmpty && !isLoading && !error && (
        <AppText variant="small" color="quiet">
          {t('recording.summary.noMedia')}
        </AppText>
      )}
      <RidePhotos own={photos} album={album} />
      {album && <UnsentChanges kind="album" />}
      {album && unshared.length > 0 && (
        <Notice
          glyph={Lock}
          message={t('tracks.album.unshared', { count: unshared.length })}
          action={{
            label: t('tracks.album.share'),
            onPress: () =>
              unshared.forEach(({ id }) => album.setInAlbum(id, true)),
          }}
        />
      )}
      {items
        .filter(({ kind }) => kind === 'voice')
        .map(note => (
          <View key={note.id} style={styles.note}>
            <View style={styles.player}>
              <VoicePlayer mediaId={note.id} durationMs={note.durationMs} />
            </View>
            <UploadBadge upload={note.upload} />
            <DeleteMediumButton look="bare" medium={note} />
          </View>
        ))}
      {items.filter(hasFailed).map(({ id, kind, upload }) => (
        <UploadRow key={id} kind={kind} upload={upload} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.s },
  note: { flexDirection: 'row', alignItems: 'center' },
  player: { flex: 1 },
});
