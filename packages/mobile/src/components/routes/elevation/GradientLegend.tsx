// What the colours of the elevation drawings mean.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { EFFORTS, GRADIENT_FROM } from '../../../helpers/elevation';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import { EFFORT_LOOKS } from './Walls';

export default function GradientLegend(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <View aria-hidden style={styles.legend}>
      {EFFORTS.map(effort => {
        const { color, opacity } = EFFORT_LOOKS[effort];
        const swatch = { backgroundColor: colors[color], opacity };
        return (
          <View key={effort} style={styles.entry}>
            <View style={[styles.swatch, swatch]} />
            <AppText variant="tiny" color="quiet">
              {effort === 'easy'
                ? t('routes.elevation.under', { percent: GRADIENT_FROM.hard })
                : t('routes.elevation.from', {
                    percent: GRADIENT_FROM[effort],
                  })}
            </AppText>
          </View>
        );
      })}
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
