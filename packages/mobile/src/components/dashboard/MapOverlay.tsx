// What floats over the open part of the map: the header, banners that scroll
// when there are too many, and round buttons at the bottom.

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MapPadding } from '../../device/map';
import { useIsShort } from '../../hooks/dashboard/useIsShort';
import { spacing, target } from '../../theme/tokens';

const LEAST_MAP_HEIGHT = 96;

interface MapOverlayProps {
  edges: MapPadding;
  header: ReactNode;
  banners: ReactNode;
  leftButtons: ReactNode;
  rightButtons: ReactNode;
  onHeaderHeight(height: number): void;
  onBannersHeight(height: number): void;
}

/** The map's padding. However many banners there are, the camera keeps some room. */
export function clearOfOverlay(
  edges: MapPadding,
  screen: { bannersHeight: number; height: number; isShort: boolean }
): MapPadding {
  const sides = screen.isShort ? 0 : target.glove;
  const spare = screen.height - edges.top - edges.bottom - LEAST_MAP_HEIGHT;
  const banners = Math.min(screen.bannersHeight, spare);
  const buttons = screen.isShort ? Math.min(target.glove, spare - banners) : 0;
  return {
    top: edges.top + banners,
    bottom: edges.bottom + buttons,
    left: edges.left + sides,
    right: edges.right + sides,
  };
}

export default function MapOverlay({
  edges,
  header,
  banners,
  leftButtons,
  rightButtons,
  onHeaderHeight,
  onBannersHeight,
}: MapOverlayProps): ReactElement {
  const isShort = useIsShort();
  const buttons = [styles.buttons, isShort && styles.inRow];
  return (
    <View style={[styles.overlay, edges]}>
      <View
        style={styles.header}
        onLayout={({ nativeEvent }) =>
          onHeaderHeight(Math.round(nativeEvent.layout.height))
        }
      >
        {header}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.banners}
        onLayout={({ nativeEvent }) =>
          onBannersHeight(Math.round(nativeEvent.layout.height))
        }
      >
        {banners}
      </ScrollView>
      <View style={styles.corners}>
        <View style={buttons}>{leftButtons}</View>
        <View style={buttons}>{rightButtons}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  header: {
    gap: spacing.s,
    padding: spacing.s,
    paddingBottom: 0,
    pointerEvents: 'box-none',
  },
  scroller: { flexGrow: 0 },
  banners: { gap: spacing.s, padding: spacing.s },
  corners: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: 'auto',
    padding: spacing.s,
    paddingTop: 0,
    pointerEvents: 'box-none',
  },
  buttons: {
    alignItems: 'flex-start',
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
  inRow: { flexDirection: 'row' },
});
