// The frame of a screen with no map: a header, a body and a footer, all clear
// of the notch, the home bar and the keyboard.

import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { useBottomInset, useIsTab } from '../../hooks/useBottomInset';
import { gutter, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import SosBanners from '../sos/SosBanners';
import OfflineNotice from '../states/OfflineNotice';
import GoBack from './GoBack';

interface ScreenProps {
  /** Text, or a heading of the screen's own. */
  title?: string | ReactElement;
  /** Round buttons at the end of the header. */
  actions?: ReactNode;
  /** False when the body is a list, which scrolls and keeps its gutter itself. */
  scrolls?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export default function Screen({
  title,
  actions,
  scrolls = true,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useAppearance();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const isTab = useIsTab();
  const safeArea = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    // The keyboard covers the home bar, so that room is not left twice.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors.ground }]}
    >
      <View style={[styles.fill, safeArea]}>
        <View style={styles.top}>
          <View style={styles.header}>
            <GoBack look="tile" />
            <View style={styles.fill}>
              {typeof title === 'string' ? (
                <AppText
                  role="heading"
                  variant={isTab ? 'title' : 'heading'}
                  numberOfLines={2}
                >
                  {title}
                </AppText>
              ) : (
                title
              )}
            </View>
            {actions}
          </View>
          <SosBanners />
          <OfflineNotice />
        </View>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: {
    gap: spacing.s,
    paddingHorizontal: gutter,
    paddingVertical: spacing.s,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: target.thumb,
  },
  body: {
    flexGrow: 1,
    gap: spacing.l,
    paddingHorizontal: gutter,
    paddingTop: spacing.s,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.s,
    paddingHorizontal: gutter,
    paddingVertical: spacing.m,
  },
});
