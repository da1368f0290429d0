// The dashboard's frame. Upright, the panel is a bottom sheet over the buttons;
// sideways, both stand beside the map. Turning the phone remounts only the panel.

import BottomSheet from '@gorhom/bottom-sheet';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { useIsShort } from '../../hooks/dashboard/useIsShort';
import type { MapFocus } from '../../hooks/dashboard/useLiveCamera';
import { floatingShadow, spacing } from '../../theme/tokens';
import { useSheetLook } from '../layout/useSheetLook';
import { MapPaddingContext } from '../map/MapCanvas';
import MapOverlay, { clearOfOverlay } from './MapOverlay';

const HANDLE_HEIGHT = 24;
const RESTING_SHARE = { tall: 0.35, short: 0.285 };
const SIDE_PANEL = { share: 0.45, least: 320, most: 400 };

export interface PanelFrame {
  isInSheet: boolean;
  onHeight(height: number): void;
}

interface DashboardLayoutProps {
  /** The sheet comes down whenever the map is given something new to show. */
  focus: MapFocus;
  map: ReactElement;
  /** The raised sheet stops short of it. */
  header: ReactNode;
  banners: ReactNode;
  leftButtons: ReactNode;
  rightButtons: ReactNode;
  panel(frame: PanelFrame): ReactElement;
  footer: ReactNode;
}

function sidePanelWidth(screenWidth: number): number {
  const { share, least, most } = SIDE_PANEL;
  return Math.min(most, Math.max(least, Math.round(screenWidth * share)));
}

export default function DashboardLayout({
  focus,
  map,
  panel,
  footer,
  ...overlay
}: DashboardLayoutProps): ReactElement {
  const { colors } = useAppearance();
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isShort = useIsShort();
  const look = useSheetLook();
  const sheet = useRef<BottomSheet>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bannersHeight, setBannersHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(height);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => sheet.current?.collapse(), [focus]);

  const isSideways = width > height;
  const share = RESTING_SHARE[isShort ? 'short' : 'tall'];
  const resting = Math.round(
    Math.min(panelHeight + HANDLE_HEIGHT, height * share)
  );
  const snapPoints = useMemo(() => [resting, '100%'], [resting]);
  const coveredLeft = left + (isSideways ? sidePanelWidth(width) : 0);
  const coveredBottom = isSideways ? bottom : resting + footerHeight;
  const covered = useMemo(
    () => ({ top, right, bottom: coveredBottom, left: coveredLeft }),
    [coveredBottom, coveredLeft, right, top]
  );
  const padding = useMemo(
    () =>
      clearOfOverlay(covered, {
        bannersHeight: headerHeight + bannersHeight,
        height,
        isShort,
      }),
    [bannersHeight, covered, headerHeight, height, isShort]
  );
  const column = {
    width: isSideways ? coveredLeft : width,
    paddingLeft: left,
    backgroundColor: colors.ground,
  };

  return (
    <View style={[styles.screen, { backgroundColor: colors.tile }]}>
      <MapPaddingContext value={padding}>{map}</MapPaddingContext>
      <MapOverlay
        {...overlay}
        edges={covered}
        onHeaderHeight={setHeaderHeight}
        onBannersHeight={setBannersHeight}
      />
      {isSideways ? (
        <View
          style={[
            styles.side,
            column,
            { paddingTop: top + spacing.s, paddingBottom: footerHeight },
          ]}
        >
          {panel({ isInSheet: false, onHeight: setPanelHeight })}
        </View>
      ) : (
        <BottomSheet
          {...look}
          ref={sheet}
          topInset={top + headerHeight + spacing.s}
          bottomInset={footerHeight}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          animateOnMount={false}
        >
          {panel({ isInSheet: true, onHeight: setPanelHeight })}
        </BottomSheet>
      )}
      <View
        onLayout={({ nativeEvent }) =>
          setFooterHeight(nativeEvent.layout.height)
        }
        style={[styles.bottom, column, { borderColor: colors.hairline }]}
      >
        <View style={[styles.footer, { marginBottom: bottom }]}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  side: { ...floatingShadow, position: 'absolute', top: 0, bottom: 0, left: 0 },
  bottom: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  footer: { gap: spacing.s, padding: spacing.s },
});
