// The 3D view: the route's shape raised as a ribbon, which turns under a finger.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useAppearance } from '../../../context/AppearanceContext';
import type { Profile } from '../../../helpers/routes/elevation';
import { asRibbon, footPath } from '../../../helpers/routes/elevationShapes';
import { useFormat } from '../../../hooks/useFormat';
import AxisLabel from './AxisLabel';
import Compass from './Compass';
import DragSurface from './DragSurface';
import GradientLegend from './GradientLegend';
import Walls from './Walls';

interface ElevationRibbonProps {
  profile: Profile;
}

const HEIGHT = 170;
const FULL_TURN = 2 * Math.PI;

export default function ElevationRibbon({
  profile,
}: ElevationRibbonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const [radians, setRadians] = useState(0);

  function turn(share: number): void {
    setRadians(before => before + share * FULL_TURN);
  }

  function draw(width: number): ReactElement {
    const canvas = { width, height: HEIGHT };
    const { columns, ground } = asRibbon(profile, canvas, radians);
    const [start] = columns;
    return (
      <Svg {...canvas}>
        <Ellipse {...ground} fill={colors.tile} />
        <Path d={footPath(columns)} fill="none" stroke={colors.quiet} />
        <Walls columns={columns} />
        <Circle cx={start?.x} cy={start?.top} r={4} fill={colors.text} />
        <AxisLabel x={0} y={8} anchor="start">
          {t('routes.elevation.turnHint')}
        </AxisLabel>
        <Compass rightEdge={width} radians={radians} />
      </Svg>
    );
  }

  return (
    <>
      <DragSurface
        label={t('routes.elevation.ribbon', {
          low: format.height(profile.lowM),
          high: format.height(profile.highM),
        })}
        height={HEIGHT}
        onDrag={(_at, by) => turn(by / 2)}
        onStep={direction => turn(direction / 8)}
      >
        {draw}
      </DragSurface>
      <GradientLegend />
    </>
  );
}
