// The app's mark: three riders close together on one winding road.

import { logo } from '@softpedal/shared';
import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';

export default function Logo(): ReactElement {
  const { colors } = useAppearance();
  return (
    <Svg width={72} height={72} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.accentFill} />
      <Path
        d={logo.road}
        fill="none"
        stroke={colors.onFill}
        strokeWidth={logo.roadWidth}
        strokeLinecap="round"
      />
      {logo.riders.map(rider => (
        <Circle key={rider.cx} {...rider} fill={colors.onFill} />
      ))}
    </Svg>
  );
}
