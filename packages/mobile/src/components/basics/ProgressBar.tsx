// How much of a goal or an allowance has been reached.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius } from '../../theme/tokens';

const LOOKS = {
  plain: { track: 'hairline', fill: 'accent' },
  warning: { track: 'hairline', fill: 'warning' },
  onCard: { track: 'onFillTrack', fill: 'onFillAccent' },
} as const;

interface ProgressBarProps {
  /** From 0 to 1. More fills the bar. */
  share: number;
  /** For a screen reader. */
  label: string;
  /** `onCard` is for a HeadlineCard. */
  look?: keyof typeof LOOKS;
}

export default function ProgressBar({
  share,
  label,
  look = 'plain',
}: ProgressBarProps): ReactElement {
  const { colors } = useAppearance();
  const { track, fill } = LOOKS[look];
  const percent = Math.round(Math.min(share || 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[track] }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[fill] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.round, overflow: 'hidden' },
});
