// Stops as pins for a map.

import type { Poi } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import { spacedStops } from '../../helpers/spacedStops';
import { STOP_LOOKS, stopName } from '../../helpers/stops';
import type { Pin } from '../map/MapCanvas';

export function stopPins(
  t: TFunction,
  stops: Poi[],
  onPress?: (stop: Poi) => void
): Pin[] {
  const shown = spacedStops(stops);
  return [
    ...shown.filter(stop => !stop.recommendation),
    ...shown.filter(stop => stop.recommendation),
  ].map(stop => ({
    ...STOP_LOOKS[stop.category],
    id: stop.id,
    position: { lat: stop.lat, lng: stop.lng },
    size: 28,
    accessibilityLabel: stopName(t, stop),
    onPress: onPress && (() => onPress(stop)),
  }));
}
