// The body of both elevation drawings, coloured by gradient. A steeper stretch
// is also darker, so that it shows without colour.

import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useAppearance } from '../../../context/AppearanceContext';
import { EFFORTS } from '../../../helpers/routes/elevation';
import {
  wallPaths,
  type ProfileColumn,
} from '../../../helpers/routes/elevationShapes';

export const EFFORT_LOOKS = {
  easy: { color: 'accent', opacity: 0.18 },
  hard: { color: 'warning', opacity: 0.42 },
  steep: { color: 'danger', opacity: 0.8 },
} as const;

interface WallsProps {
  columns: ProfileColumn[];
}

export default memo(function Walls({ columns }: WallsProps): ReactElement[] {
  const { colors } = useAppearance();
  return EFFORTS.map(effort => {
    const { wall, crest } = wallPaths(columns, effort);
    const { color, opacity } = EFFORT_LOOKS[effort];
    return (
      <G key={effort}>
        <Path d={wall} fill={colors[color]} fillOpacity={opacity} />
        <Path
          d={crest}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </G>
    );
  });
});
