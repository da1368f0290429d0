// The frame of a map screen: a full map, floating buttons, and a bottom sheet
// over a footer that stays in reach.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOffline } from '../../store/connection';
import { gutter, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import GoBack from '../layout/GoBack';
import { useSheetLook } from '../layout/useSheetLook';
import SosBanners from '../sos/SosBanners';
import OfflineNotice from '../states/OfflineNotice';
import { MapPaddingContext } from './MapCanvas';

interface MapLayoutProps {
  /** A MapCanvas. */
  map: ReactElement;
  /** Floats at the top, after the back button. */
  header?: ReactNode;
  /** Float at the right, just above the sheet. */
  buttons?: ReactNode;
  /** How much of the screen the resting sheet and its footer cover. */
  sheetShare?: number;
  /** False when the children are a BottomSheetFlatList. */
  scrolls?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export default function MapLayout({
  map,
  header,
  buttons,
  sheetShare = 0.5,
  scrolls = true,
  footer,
  children,
}: MapLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const look = useSheetLook();
  const isOffline = useAppSelector(selectIsOffline);
  const [footerHeight, setFooterHeight] = useState(0);
  const [bannersHeight, setBannersHeight] = useState(0);

  const covered = Math.round(useWindowDimensions().height * sheetShare);
  const headerBottom = top + target.thumb + spacing.l;
  const padding = useMemo(
    () => ({ top: headerBottom + bannersHeight, bottom: covered, left, right }),
    [covered, headerBottom, left, bannersHeight, right]
  );
  const snapPoints = useMemo(
    () => [Math.max(covered - footerHeight, target.thumb), '100%'],
    [covered, footerHeight]
  );
  const sides = { marginLeft: left, marginRight: right };

  return (
    <View style={[styles.screen, { backgroundColor: colors.tile }]}>
      <MapPaddingContext value={padding}>{map}</MapPaddingContext>
      <View style={[styles.buttons, sides, { bottom: covered + spacing.m }]}>
        {buttons}
      </View>
      <BottomSheet
        {...look}
        topInset={headerBottom + bannersHeight}
        bottomInset={footerHeight}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
      >
        {scrolls ? (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, sides]}>
              {children}
              <AppText variant="tiny" color="quiet" centered>
                {t('common.mapCredit')}
              </AppText>
            </View>
          </BottomSheetScrollView>
        ) : (
          children
        )}
      </BottomSheet>
      <View
        onLayout={({ nativeEvent }) =>
          setFooterHeight(nativeEvent.layout.height)
        }
        style={[
          styles.bottom,
          { paddingBottom: bottom, backgroundColor: colors.ground },
        ]}
      >
        {(Boolean(footer) || isOffline) && (
          <View style={[styles.footer, sides]}>
            {/* Not over the map, which must hold still as the signal comes and goes. */}
            <OfflineNotice />
            {footer}
          </View>
        )}
      </View>
      <View style={[styles.top, sides, { top: top + spacing.s }]}>
        <View style={styles.header}>
          <GoBack look="floating" />
          {header}
        </View>
        <View
          onLayout={({ nativeEvent }) =>
            setBannersHeight(nativeEvent.layout.height)
          }
          style={styles.banners}
        >
          <SosBanners />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  top: {
    position: 'absolute',
    left: spacing.l,
    right: spacing.l,
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
  banners: { gap: spacing.s },
  buttons: { position: 'absolute', right: spacing.l, gap: spacing.s },
  content: {
    gap: spacing.m,
    paddingHorizontal: gutter,
    paddingBottom: spacing.l,
  },
  bottom: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  footer: {
    gap: spacing.s,
    paddingHorizontal: gutter,
    paddingVertical: spacing.s,
  },
});
