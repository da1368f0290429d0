// What floats over the open part of the map: banners at the top, which scroll
// when there are too many, and round buttons at the bottom.

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MapPadding } from '../../device/map';
import { useIsShort } from '../../hooks/dashboard/useIsShort';
import { spacing } from '../../theme/tokens';

interface MapOverlayProps {
  edges: MapPadding;
  banners: ReactNode;
  menu: ReactNode;
  buttons: ReactNode;
  onBannersHeight(height: number): void;
}

export default function MapOverlay({
  edges,
  banners,
  menu,
  buttons,
  onBannersHeight,
}: MapOverlayProps): ReactElement {
  const isShort = useIsShort();
  return (
    <View style={[styles.overlay, edges]}>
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
        {menu}
        <View style={[styles.buttons, isShort && styles.inRow]}>{buttons}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  scroller: { flexGrow: 0 },
  banners: { gap: spacing.s, padding: spacing.s },
  corners: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: spacing.s,
    paddingTop: 0,
    pointerEvents: 'box-none',
  },
  buttons: { gap: spacing.s },
  inRow: { flexDirection: 'row' },
});
