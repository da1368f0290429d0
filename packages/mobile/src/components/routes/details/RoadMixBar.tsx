// How much of a route is lane, cycleway, main road and rough going, as one bar.

import { ROAD_KINDS, roadMixOf, type RoutePlan } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { ROAD_COLORS, roadShareText } from '../../../helpers/routes/roadKinds';
import { radius, spacing } from '../../../theme/tokens';
import Legend from '../Legend';

interface RoadMixBarProps {
  plan: RoutePlan;
  hasLegend?: boolean;
}

const HEIGHT = 5;
/** Below this share, what is off our map or on a ferry leaves no gap in the bar. */
const LEAST_GAP = 0.02;

export default function RoadMixBar({
  plan,
  hasLegend,
}: RoadMixBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const mix = roadMixOf(plan.stretches);
  const parts = ROAD_KINDS.filter(kind => mix[kind] > 0).map(kind => {
    const share = mix[kind] / plan.distanceM;
    return {
      share,
      color: ROAD_COLORS[kind],
      label: roadShareText(t, kind, share),
    };
  });
  if (parts.length === 0) return null;
  const unknown = parts.reduce((rest, { share }) => rest - share, 1);
  const gaps =
    unknown > LEAST_GAP ? [{ share: unknown, color: 'hairline' as const }] : [];

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.bar}>
        {[...parts, ...gaps].map(({ share, color }) => (
          <View
            key={color}
            style={[
              styles.part,
              { flex: share * 100, backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      {hasLegend && <Legend entries={parts} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.s },
  bar: { flexDirection: 'row', gap: 2, height: HEIGHT },
  part: { minWidth: HEIGHT, borderRadius: radius.round },
});
