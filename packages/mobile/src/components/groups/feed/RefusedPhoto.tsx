// A photo that the server refused, and so holds up its post.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../context/RuntimeContext';
import type { WaitingPost } from '../../../outbox/posts';
import { spacing } from '../../../theme/tokens';
import Button from '../../controls/Button';
import PhotoTile from '../../media/PhotoTile';
import PhotoViewer from '../../media/PhotoViewer';

interface RefusedPhotoProps {
  post: WaitingPost;
  mediaId: string;
}

export default function RefusedPhoto({
  post,
  mediaId,
}: RefusedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const number = post.mediaIds.indexOf(mediaId) + 1;
  return (
    <View style={styles.row}>
      <PhotoTile
        mediaId={mediaId}
        style={styles.photo}
        onPress={() => setIsOpen(true)}
      />
      <Button
        look="secondary"
        label={t('groups.feed.leaveOutPhoto', { number })}
        onPress={() => outbox.leaveOut(post.id, mediaId)}
        style={styles.button}
      />
      {isOpen && (
        <PhotoViewer mediaIds={[mediaId]} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  photo: { width: 52, height: 52 },
  button: { flex: 1 },
});
