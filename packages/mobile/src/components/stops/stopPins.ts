// Stops as pins for a map.

import type { Poi } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import { spacedStops } from '../../helpers/routes/spacedStops';
import { STOP_LOOKS, stopName } from '../../helpers/routes/stops';
import type { Pin } from '../map/MapCanvas';

/** Later pins lie on top. */
function layerOf({ planned, recommendation }: Poi): number {
  if (planned) return 2;
  return recommendation ? 1 : 0;
}

export function stopPins(
  t: TFunction,
  stops: Poi[],
  onPress?: (stop: Poi) => void
): Pin[] {
  const shown = [...spacedStops(stops)].sort((a, b) => layerOf(a) - layerOf(b));
  return shown.map(stop => ({
    ...STOP_LOOKS[stop.category],
    id: stop.id,
    position: { lat: stop.lat, lng: stop.lng },
    size: stop.planned ? 36 : 28,
    accessibilityLabel: stopName(t, stop),
    onPress: onPress && (() => onPress(stop)),
  }));
}
