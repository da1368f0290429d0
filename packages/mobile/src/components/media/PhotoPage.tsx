// One photo of the viewer. Pinch or double-tap to zoom, then drag to look around.

import { mediaPath } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import { useZoom, type ZoomState } from '../../hooks/media/useZoom';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOffline } from '../../store/connection';
import { gutter } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Spinner from '../states/Spinner';

interface PhotoPageProps extends ZoomState {
  mediaId: string;
  label: string;
}

export default function PhotoPage({
  mediaId,
  label,
  ...zoomState
}: PhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isOffline = useAppSelector(selectIsOffline);
  // The small one is already here, so it shows while the large one downloads.
  const thumbnail = useMediaUri(mediaPath(mediaId), 'thumbnail');
  const photo = useMediaUri(mediaPath(mediaId), 'photo');
  const uri = photo ?? thumbnail;
  const isLoading = photo === undefined && !isOffline;
  const zoom = useZoom(uri, zoomState);

  return (
    <GestureDetector gesture={zoom.gesture} touchAction="pan-x">
      <View collapsable={false} style={[styles.page, { width, height }]}>
        {uri && (
          <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
            <Image
              alt={label}
              source={{ uri }}
              resizeMode="contain"
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        )}
        {!uri && isLoading && <Spinner />}
        {!uri && !isLoading && (
          <AppText color="onFillQuiet" centered style={styles.note}>
            {t(isOffline ? 'media.photoNeedsSignal' : 'media.photoFailed')}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: gutter },
  page: { justifyContent: 'center', overflow: 'hidden' },
});
