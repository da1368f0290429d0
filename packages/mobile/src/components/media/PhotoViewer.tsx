// Photos on the whole screen, swiped from one to the next. Mount it to open it.

import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { FlatList, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { gutter, spacing } from '../../theme/tokens';
import Badge from '../basics/Badge';
import RoundButton from '../controls/RoundButton';
import SosBanners from '../sos/SosBanners';
import PhotoPage from './PhotoPage';

interface PhotoViewerProps {
  mediaIds: string[];
  /** The photo to open on, if not the first. */
  startId?: string;
  /** Round buttons for the photo on show. */
  actions?(mediaId: string): ReactNode;
  onClose(): void;
}

export default function PhotoViewer({
  mediaIds,
  startId = '',
  actions,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const startIndex = Math.max(mediaIds.indexOf(startId), 0);
  const [page, setPage] = useState(startIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const shownIndex = Math.min(page, mediaIds.length - 1);
  const shownId = mediaIds[shownIndex];
  const labelAt = (index: number): string =>
    t('media.photoOf', { number: index + 1, total: mediaIds.length });

  return (
    <Modal
      visible={isFocused}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is a window of its own, outside the app's root. */}
      <GestureHandlerRootView
        style={[styles.fill, { backgroundColor: colors.blackFill }]}
      >
        <FlatList
          horizontal
          pagingEnabled
          data={mediaIds}
          keyExtractor={id => id}
          renderItem={({ item, index }) => (
            <PhotoPage
              mediaId={item}
              label={labelAt(index)}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )}
          getItemLayout={(_, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          initialScrollIndex={startIndex}
          initialNumToRender={1}
          windowSize={3}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          onScroll={({ nativeEvent }) =>
            setPage(Math.round(nativeEvent.contentOffset.x / width))
          }
        />
        <View style={[styles.top, { top: top + spacing.s }]}>
          <View style={styles.bar}>
            <RoundButton
              glyph={X}
              label={t('common.close')}
              onPress={onClose}
            />
            {mediaIds.length > 1 && (
              <Badge tone="quiet" label={labelAt(shownIndex)} />
            )}
            {shownId !== undefined && actions?.(shownId)}
          </View>
          <SosBanners onOpen={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
