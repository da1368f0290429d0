// The profile side on: height against distance, in the rider's units.

import { useMemo, type ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { useAppearance } from '../../../context/AppearanceContext';
import { axisMarks, type Profile } from '../../../helpers/routes/elevation';
import { sideOn, type Canvas } from '../../../helpers/routes/elevationShapes';
import { METRES_PER_UNIT } from '../../../helpers/units';
import { useFormat } from '../../../hooks/useFormat';
import AxisLabel from './AxisLabel';
import Walls from './Walls';

interface SideViewProps extends Canvas {
  profile: Profile;
  /** The sample that the rider is pointing at. */
  cursorIndex: number | null;
}

export const AXIS_HEIGHT = 18;

export default function SideView({
  profile,
  cursorIndex,
  width,
  height,
}: SideViewProps): ReactElement {
  const { colors } = useAppearance();
  const format = useFormat();
  const columns = useMemo(
    () => sideOn(profile, { width, height: height - AXIS_HEIGHT }),
    [height, profile, width]
  );
  const cursor = cursorIndex === null ? undefined : columns[cursorIndex];
  const length = profile.lengthM / METRES_PER_UNIT[format.units];
  const axisY = height - AXIS_HEIGHT / 2;

  return (
    <Svg width={width} height={height}>
      <Walls columns={columns} />
      <AxisLabel x={0} y={axisY} anchor="start">
        {format.number(0)}
      </AxisLabel>
      {axisMarks(length).map(mark => (
        <AxisLabel key={mark} x={(width * mark) / length} y={axisY}>
          {format.number(mark)}
        </AxisLabel>
      ))}
      <AxisLabel x={width} y={axisY} anchor="end">
        {format.distance(profile.lengthM)}
      </AxisLabel>
      {cursor && (
        <>
          <Line
            x1={cursor.x}
            x2={cursor.x}
            y1={0}
            y2={cursor.y}
            stroke={colors.text}
          />
          <Circle cx={cursor.x} cy={cursor.top} r={4} fill={colors.text} />
        </>
      )}
    </Svg>
  );
}
