// The loops on the map, the chosen one on top. A tap chooses the nearest, and a
// long press or a drag of the flag moves the start.

import { decodeLine, nearestSpot, type LatLng } from '@softpedal/shared';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toFailure } from '../../../helpers/failure';
import { useLine } from '../../../hooks/routes/useLine';
import type { LoopSearch } from '../../../hooks/routes/useLoopSearch';
import { useRegionCamera } from '../../../hooks/map/useHomeCamera';
import MapCanvas, { type Line, type Pin } from '../../map/MapCanvas';
import { stopPins } from '../../stops/stopPins';
import { useRouteDrawing } from '../useRouteDrawing';

interface LoopMapProps {
  search: LoopSearch;
}

const COUNTRYSIDE_ZOOM = 11;

export default function LoopMap({
  search: { start, loops, chosen, error, choose, startAt },
}: LoopMapProps): ReactElement {
  const { t } = useTranslation();
  const onRegion = useRegionCamera();
  const { lines, arrows } = useRouteDrawing(
    useLine(chosen?.polyline),
    chosen?.stretches
  );
  const drawn = useMemo(
    () =>
      (loops ?? []).map(loop => ({ loop, points: decodeLine(loop.polyline) })),
    [loops]
  );
  const onLoops = useMemo(() => {
    if (drawn.length > 0) return { fit: drawn.flatMap(({ points }) => points) };
    return start && { center: start, zoom: COUNTRYSIDE_ZOOM };
  }, [drawn, start]);

  const isOffMap = toFailure(error).code === 'waypoint_off_map';

  function tap(point: LatLng): void {
    const [nearest] = drawn
      .map(({ loop, points }) => ({ loop, ...nearestSpot(points, point) }))
      .sort((a, b) => a.offLineM - b.offLineM);
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (nearest) choose(nearest.loop);
    else startAt(point);
  }

  const others = drawn
    .filter(({ loop }) => loop !== chosen)
    .map(({ points }, index): Line => ({
      id: `other-${index}`,
      points,
      color: 'otherRoute',
      width: 3,
    }));
  const pins: Pin[] = [
    ...arrows,
    ...stopPins(t, chosen?.stop ? [chosen.stop] : []),
  ];
  if (start) {
    pins.push({
      id: 'start',
      position: start,
      fill: 'inkFill',
      glyph: Flag,
      accessibilityLabel: t('routes.ends.start'),
      onDragEnd: startAt,
    });
  }

  return (
    <MapCanvas
      camera={start && !isOffMap ? onLoops : onRegion}
      lines={[...others, ...lines]}
      pins={pins}
      onPress={tap}
      onLongPress={startAt}
    />
  );
}
