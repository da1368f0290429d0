// The hills of a track, side on.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { heightRange } from '../../helpers/routes/elevation';
import { useFormat } from '../../hooks/useFormat';

interface TrackProfileProps {
  /** At even distances from start to end. */
  heights: number[];
}

const HEIGHT = 56;
const STROKE = 2;

export default function TrackProfile({
  heights,
}: TrackProfileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const { lowM, highM, topM } = heightRange(heights);
  const skyline = heights
    .map((heightM, index) => {
      const x = (width * index) / (heights.length - 1);
      const y =
        STROKE + ((HEIGHT - 2 * STROKE) * (topM - heightM)) / (topM - lowM);
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('L');

  return (
    <View
      accessible
      role="img"
      aria-label={t('routes.elevation.chart', {
        low: format.height(lowM),
        high: format.height(highM),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Path
          d={`M0 ${HEIGHT}L${skyline}V${HEIGHT}Z`}
          fill={colors.accentTint}
        />
        <Path
          d={`M${skyline}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
