// A word or two of status on a tinted pill.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing } from '../../theme/tokens';
import { tones, type Tone } from '../../theme/tones';
import AppText from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export default function Badge({
  label,
  tone = 'accent',
}: BadgeProps): ReactElement {
  const { colors } = useAppearance();
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[tint] }]}>
      <AppText variant="label" color={ink} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
});
