// The 2D chart. Dragging along it reads off a place and moves a dot on the map.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  usePointAt,
  useRouteCursor,
} from '../../../context/RouteCursorContext';
import { sampleIndexAt, type Profile } from '../../../helpers/routes/elevation';
import { markText } from '../../../helpers/routes/stops';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Badge from '../../basics/Badge';
import DragSurface from './DragSurface';
import GradientLegend from './GradientLegend';
import SideView, { AXIS_HEIGHT } from './SideView';

interface ElevationChartProps {
  profile: Profile;
}

const HEIGHT = 88;
const SPOKEN_STEP = 1 / 20;

export default function ElevationChart({
  profile,
}: ElevationChartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const alongM = useRouteCursor();
  const pointAt = usePointAt();
  const { samples, lengthM, lowM, highM, topM } = profile;

  const index = alongM === null ? null : sampleIndexAt(profile, alongM);
  const sample = index === null ? undefined : samples[index];
  const reading =
    sample &&
    t('routes.elevation.reading', {
      mark: markText(t, format, sample.alongM),
      height: format.height(sample.heightM),
      gradient: format.number(Math.round(sample.gradient) || 0),
    });

  function pointAtShare(share: number): void {
    pointAt(lengthM * Math.min(Math.max(share, 0), 1));
  }

  return (
    <>
      <View style={styles.row}>
        <View aria-hidden style={styles.heights}>
          <AppText variant="tiny" color="quiet">
            {format.height(topM)}
          </AppText>
          <AppText variant="tiny" color="quiet">
            {format.height(lowM)}
          </AppText>
        </View>
        <View style={styles.plot}>
          <DragSurface
            label={t('routes.elevation.chart', {
              low: format.height(lowM),
              high: format.height(highM),
            })}
            valueText={reading}
            height={HEIGHT}
            onDrag={pointAtShare}
            onRelease={() => pointAt(null)}
            onStep={direction =>
              pointAtShare((alongM ?? 0) / lengthM + direction * SPOKEN_STEP)
            }
          >
            {width => (
              <SideView
                profile={profile}
                cursorIndex={index}
                width={width}
                height={HEIGHT}
              />
            )}
          </DragSurface>
          {reading !== undefined && (
            <View aria-hidden style={styles.reading}>
              <Badge label={reading} />
            </View>
          )}
        </View>
      </View>
      <GradientLegend />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
  heights: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: AXIS_HEIGHT,
  },
  plot: { flex: 1 },
  reading: {
    position: 'absolute',
    top: -spacing.l,
    left: 0,
    pointerEvents: 'none',
  },
});
