// One short fact, on a pill that floats over the map.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { floatingShadow, radius, spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type Glyph } from '../basics/Icon';

const LOOKS = {
  good: { fill: 'card', icon: 'good', ink: 'text' },
  warm: { fill: 'card', icon: 'warning', ink: 'text' },
  silent: { fill: 'card', icon: 'quiet', ink: 'text' },
  alarm: { fill: 'dangerFill', icon: 'onFill', ink: 'onFill' },
} as const;

export interface MapChipProps {
  glyph: Glyph;
  look: keyof typeof LOOKS;
  label: string;
  /** For a screen reader, where the label alone says too little. */
  spokenLabel?: string;
}

export default function MapChip({
  glyph,
  look,
  label,
  spokenLabel,
}: MapChipProps): ReactElement {
  const { colors } = useAppearance();
  const { fill, icon, ink } = LOOKS[look];
  return (
    <View
      accessible
      aria-label={spokenLabel ?? label}
      style={[styles.chip, { backgroundColor: colors[fill] }]}
    >
      <Icon glyph={glyph} color={icon} size={18} />
      <AppText
        variant={look === 'alarm' ? 'strong' : 'label'}
        color={ink}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...floatingShadow,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: spacing.m,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
