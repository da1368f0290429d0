// The first few photos of a post, each of which opens the viewer.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import Badge from '../../basics/Badge';
import PhotoTile from '../../media/PhotoTile';
import PhotoViewer from '../../media/PhotoViewer';

interface PhotoMosaicProps {
  mediaIds: string[];
}

const MAX_SHOWN = 4;

export default function PhotoMosaic({
  mediaIds,
}: PhotoMosaicProps): ReactElement {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const total = mediaIds.length;
  // A pair sits side by side. Otherwise one leads and the rest sit under it.
  const leadCount = total === 2 ? 0 : 1;
  const small = mediaIds.slice(leadCount, MAX_SHOWN);

  function tileOf(id: string): ReactElement {
    const number = mediaIds.indexOf(id) + 1;
    return (
      <PhotoTile
        key={id}
        mediaId={id}
        label={t('media.photoOf', { number, total })}
        style={small.includes(id) ? styles.small : styles.lead}
        onPress={() => setOpenId(id)}
      >
        {number === MAX_SHOWN && total > MAX_SHOWN && (
          <Badge tone="quiet" label={`+${total - MAX_SHOWN}`} />
        )}
      </PhotoTile>
    );
  }

  return (
    <View>
      <View style={styles.mosaic}>
        {mediaIds.slice(0, leadCount).map(tileOf)}
        {small.length > 0 && (
          <View style={styles.row}>{small.map(tileOf)}</View>
        )}
      </View>
      {openId !== undefined && (
        <PhotoViewer
          mediaIds={mediaIds}
          startId={openId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  lead: { width: '100%', aspectRatio: 4 / 3 },
  small: { flex: 1, aspectRatio: 1 },
});
