// A ride's photos and voice notes, each with the state of its upload.

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { PhotoSource } from '../../device/media';
import { hasFailed, type RideMedia } from '../../hooks/recording/useRideMedia';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhoto } from '../../hooks/usePhoto';
import { useAppSelector } from '../../hooks/useStore';
import { queueMedia } from '../../outbox/queueMedia';
import { selectIsOffline } from '../../store/connection';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import SectionHeader from '../basics/SectionHeader';
import Button from '../controls/Button';
import MenuSheet from '../layout/MenuSheet';
import VoicePlayer from '../media/VoicePlayer';
import FailureNotice from '../states/FailureNotice';
import DeleteMediumButton from './DeleteMediumButton';
import RidePhotos from './RidePhotos';
import UploadBadge from './UploadBadge';
import UploadRow from './UploadRow';

interface RideMediaSectionProps {
  rideId: string;
  media: RideMedia;
}

export default function RideMediaSection({
  rideId,
  media: { items, error, isLoading, refetch },
}: RideMediaSectionProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const attempt = useAttempt();
  const getPhoto = usePhoto();
  const isOffline = useAppSelector(selectIsOffline);
  const [isAdding, setIsAdding] = useState(false);

  async function addPhoto(source: PhotoSource): Promise<void> {
    const photo = await getPhoto(source);
    if (photo)
      void attempt(queueMedia(runtime, photo, { kind: 'photo', rideId }));
  }

  return (
    <View style={styles.frame}>
      <SectionHeader
        title={t('recording.summary.media')}
        trailing={
          <Button
            look="text"
            label={t('recording.summary.addPhoto')}
            onPress={() => setIsAdding(true)}
          />
        }
      />
      {!isOffline && <FailureNotice error={error} onRetry={refetch} />}
      {items.length === 0 && !isLoading && !error && (
        <AppText variant="small" color="quiet">
          {t('recording.summary.noMedia')}
        </AppText>
      )}
      <RidePhotos photos={items.filter(({ kind }) => kind === 'photo')} />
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
      {isAdding && (
        <MenuSheet
          title={t('recording.summary.addPhoto')}
          onClose={() => setIsAdding(false)}
          items={[
            {
              label: t('recording.summary.takePhoto'),
              glyph: Camera,
              onPress: () => addPhoto('take'),
            },
            {
              label: t('recording.summary.choosePhoto'),
              glyph: Images,
              onPress: () => addPhoto('pick'),
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.s },
  note: { flexDirection: 'row', alignItems: 'center' },
  player: { flex: 1 },
});
