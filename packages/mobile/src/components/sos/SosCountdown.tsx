// Fills up while SOS is held, in the middle of the screen where no hand hides it.

import { Portal } from '@gorhom/portal';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAppearance } from '../../context/AppearanceContext';
import { floatingShadow, radius, spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import { SHEET_HOST } from '../layout/Sheet';

interface SosCountdownProps {
  durationMs: number;
}

export default function SosCountdown({
  durationMs,
}: SosCountdownProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const percent = useSharedValue(0);
  const filled = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  useEffect(() => {
    percent.set(
      withTiming(100, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      })
    );
  }, [durationMs, percent]);

  return (
    <Portal hostName={SHEET_HOST}>
      <View style={[StyleSheet.absoluteFill, styles.frame]}>
        <View
          style={[
            styles.card,
            floatingShadow,
            { backgroundColor: colors.dangerFill },
          ]}
        >
          <AppText variant="heading" color="onFill" centered>
            {t('safety.sos.keepHolding')}
          </AppText>
          <View style={[styles.track, { borderColor: colors.onFill }]}>
            <Animated.View
              style={[styles.fill, { backgroundColor: colors.onFill }, filled]}
            />
          </View>
          <AppText color="onFill" centered>
            {t('safety.sos.letGo')}
          </AppText>
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: {
    width: 280,
    gap: spacing.m,
    padding: spacing.xl,
    borderRadius: radius.xl,
  },
  track: { borderWidth: 2, borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: spacing.m },
});
