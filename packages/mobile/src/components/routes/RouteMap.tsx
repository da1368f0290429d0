// A map of one route, with a dot on the place that the rider is pointing at.

import {
  distancesAlong,
  pointAlong,
  type LatLng,
  type RoadStretch,
  type RouteNote,
} from '@softpedal/shared';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteCursor } from '../../context/RouteCursorContext';
import { markText } from '../../helpers/routes/stops';
import { useFormat } from '../../hooks/useFormat';
import MapCanvas, { type Pin } from '../map/MapCanvas';
import { useRouteDrawing } from './useRouteDrawing';

interface RouteMapProps extends Omit<
  ComponentProps<typeof MapCanvas>,
  'lines'
> {
  /** Empty while there is no route. */
  line: LatLng[];
  stretches: RoadStretch[] | undefined;
  notes: RouteNote[] | undefined;
  /** The line is grey while another is being planned. */
  isOutdated?: boolean;
  /** False where waypoints mark the start and the finish. */
  marksEnds?: boolean;
}

const ENDS = [
  { id: 'finish', index: -1, glyph: Flag },
  { id: 'start', index: 0, glyph: Play },
] as const;

export default function RouteMap({
  line,
  stretches,
  notes,
  isOutdated,
  marksEnds = true,
  pins = [],
  ...map
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const alongM = useRouteCursor();
  const distances = useMemo(() => distancesAlong(line), [line]);
  const { lines, arrows } = useRouteDrawing(line, stretches, notes);
  if (line.length === 0) return <MapCanvas {...map} pins={pins} />;

  const ends = ENDS.map(({ id, index, glyph }): Pin => ({
    id,
    glyph,
    fill: 'inkFill',
    size: 26,
    position: pointAlong(line, distances, distances.at(index) ?? 0),
    accessibilityLabel: t(`routes.ends.${id}`),
  }));
  const shown = [
    ...(isOutdated ? [] : arrows),
    ...pins,
    ...(marksEnds ? ends : []),
  ];
  if (alongM !== null) {
    shown.push({
      id: 'cursor',
      fill: 'inkFill',
      size: 18,
      position: pointAlong(line, distances, alongM),
      accessibilityLabel: markText(t, format, alongM),
    });
  }
  return (
    <MapCanvas
      {...map}
      pins={shown}
      lines={
        isOutdated ? [{ id: 'route', points: line, color: 'quiet' }] : lines
      }
    />
  );
}
