// What the colours of a drawing mean.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { spacing, type ColorName } from '../../theme/tokens';
import AppText from '../basics/AppText';

interface LegendProps {
  entries: { label: string; color: ColorName; opacity?: number }[];
}

export default function Legend({ entries }: LegendProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color, opacity }) => (
        <View key={label} style={styles.entry}>
          <View
            style={[styles.swatch, { backgroundColor: colors[color], opacity }]}
          />
          <AppText variant="tiny" color="quiet">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.m,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
