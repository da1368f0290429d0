// A small map of the roads around a rider, as SVG in units of one metre.

import type { LatLng, RoadClass } from '@softpedal/shared';
import type { ReactElement } from 'react';
import type { Road } from '../../services/places/roads';
import {
  chooseLabels,
  MAP_REACH_M,
  MARKER_RADIUS_M,
  pathOf,
} from './roadLayout';

const ROAD_WIDTHS_M: Record<RoadClass, number> = {
  major: 14,
  minor: 10,
  street: 7,
  service: 3,
  cycleway: 4,
  path: 2,
};

interface RoadMapProps {
  centre: LatLng;
  roads: Road[];
  label: string;
  isUrgent: boolean;
}

export default function RoadMap({
  centre,
  roads,
  label,
  isUrgent,
}: RoadMapProps): ReactElement {
  const reach = MAP_REACH_M;
  const pathOfAll = (roadClass: string): string =>
    roads
      .filter(road => road.roadClass === roadClass)
      .map(road => pathOf(centre, road))
      .join('');

  return (
    <svg
      className={isUrgent ? 'map danger' : 'map'}
      viewBox={`${-reach.x} ${-reach.y} ${2 * reach.x} ${2 * reach.y}`}
      role="img"
      aria-label={label}
    >
      {Object.entries(ROAD_WIDTHS_M).map(([roadClass, width]) => (
        <path key={roadClass} d={pathOfAll(roadClass)} strokeWidth={width} />
      ))}
      {chooseLabels(centre, roads).map(({ name, x, y, degrees }) => (
        <text key={name} transform={`translate(${x} ${y}) rotate(${degrees})`}>
          {name}
        </text>
      ))}
      <circle className="halo" r={MARKER_RADIUS_M} />
      <circle className="marker" r={MARKER_RADIUS_M / 2} />
    </svg>
  );
}
