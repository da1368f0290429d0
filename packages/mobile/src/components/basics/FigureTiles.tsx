// A row of grey tiles, each with one figure over its label.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radius, spacing } from '../../theme/tokens';
import AppText from './AppText';

interface FigureTilesProps {
  figures: { label: string; value: string }[];
}

export default function FigureTiles({
  figures,
}: FigureTilesProps): ReactElement {
  const { colors } = useAppearance();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { backgroundColor: colors.tile }]}
        >
          <AppText
            variant={isNarrow ? 'strong' : 'heading'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText variant="tiny" color="quiet" centered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.m,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.m,
  },
});
