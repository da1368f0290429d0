// Floats the latest short message over whatever is on screen.

import { SECOND_MS } from '@softpedal/shared';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toastHidden } from '../../store/toast';
import { floatingShadow, gutter, radius, spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';

const SHOWN_FOR_MS = 5 * SECOND_MS;

export default function Toast(): ReactElement | null {
  const { colors } = useAppearance();
  const { top } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  return (
    <View
      style={[
        styles.toast,
        floatingShadow,
        { top: top + spacing.s, backgroundColor: colors.text },
      ]}
    >
      <AppText role="alert" variant="strong" color="ground" centered>
        {toast.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    padding: spacing.m,
    borderRadius: radius.l,
    pointerEvents: 'none',
  },
});
