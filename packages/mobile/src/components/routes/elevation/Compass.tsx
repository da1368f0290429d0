// Which way north lies, in the corner of the 3D view.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { useAppearance } from '../../../context/AppearanceContext';
import AxisLabel from './AxisLabel';

interface CompassProps {
  rightEdge: number;
  /** How far the view is turned, anticlockwise. */
  radians: number;
}

const RADIUS = 17;
const NEEDLE = 'M0 -15L4 -8H-4Z';

export default function Compass({
  rightEdge,
  radians,
}: CompassProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const degrees = (180 * radians) / Math.PI;
  return (
    <G transform={`translate(${rightEdge - RADIUS} ${RADIUS})`}>
      <Circle r={RADIUS} fill={colors.tile} />
      <Path d={NEEDLE} fill={colors.accent} transform={`rotate(${-degrees})`} />
      <AxisLabel x={0} y={0}>
        {t('routes.elevation.north')}
      </AxisLabel>
    </G>
  );
}
