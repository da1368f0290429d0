// The photos of a post that is being written, and the ways to add more.

import { MAX_POST_PHOTOS } from '@softpedal/shared';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { PhotoSource, TemporaryFile } from '../../../device/media';
import { usePhotos } from '../../../hooks/media/usePhoto';
import { radius, spacing } from '../../../theme/tokens';
import Button from '../../controls/Button';
import RoundButton from '../../controls/RoundButton';
import Notice from '../../states/Notice';

interface ChosenPhotosProps {
  photos: TemporaryFile[];
  onChange: Dispatch<SetStateAction<TemporaryFile[]>>;
}

const SOURCES = [
  { source: 'pick', glyph: Images },
  { source: 'take', glyph: Camera },
] as const;

export default function ChosenPhotos({
  photos,
  onChange,
}: ChosenPhotosProps): ReactElement {
  const { t } = useTranslation();
  const getPhotos = usePhotos(MAX_POST_PHOTOS - photos.length);
  const isFull = photos.length >= MAX_POST_PHOTOS;

  async function add(source: PhotoSource): Promise<void> {
    const added = await getPhotos(source);
    onChange(earlier => [...earlier, ...added]);
  }

  return (
    <>
      <View style={styles.row}>
        {SOURCES.map(({ source, glyph }) => (
          <Button
            key={source}
            look="secondary"
            glyph={glyph}
            label={t(`groups.post.${source}`)}
            disabled={isFull}
            style={styles.source}
            onPress={() => add(source)}
          />
        ))}
      </View>
      {isFull && (
        <Notice message={t('groups.post.full', { most: MAX_POST_PHOTOS })} />
      )}
      <View style={styles.row}>
        {photos.map((photo, index) => (
          <View key={photo.uri} style={styles.photo}>
            <Image
              source={{ uri: photo.uri }}
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
            <RoundButton
              look="floating"
              glyph={X}
              label={t('groups.post.removePhoto', { number: index + 1 })}
              onPress={() => onChange(photos.filter(other => other !== photo))}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.s,
  },
  source: { width: '49%' },
  photo: {
    alignItems: 'flex-end',
    width: '49%',
    height: 150,
    padding: spacing.xs,
    borderRadius: radius.m,
    overflow: 'hidden',
  },
});
