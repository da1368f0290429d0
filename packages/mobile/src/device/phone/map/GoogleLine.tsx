// One line. A route has thousands of points, so they cross to the native side
// only when the line changes.

import { memo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapLine } from '../../map';
import { toCoordinate } from './coordinates';

function GoogleLine({
  points,
  color,
  width,
  order,
}: MapLine & { order: number }): ReactElement {
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={order}
    />
  );
}

export default memo(GoogleLine);
