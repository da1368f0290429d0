// Stops as pins for a map.

import type { Poi } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import { STOP_LOOKS, stopName } from '../../helpers/stops';
import type { Pin } from '../map/MapCanvas';

const STRETCHES = 12;

/** A long route passes hundreds of stops, so each stretch of it shows one. */
function thinOut(stops: Poi[]): Poi[] {
  const stretchM = (stops.at(-1)?.alongM ?? 0) / STRETCHES;
  if (stretchM === 0 || stops.length <= STRETCHES) return stops;
  const stretchOf = (stop?: Poi): number =>
    Math.floor((stop?.alongM ?? -1) / stretchM);
  return stops.filter(
    (stop, index) =>
      stop.recommendation ||
      stop.savedBy ||
      stretchOf(stop) !== stretchOf(stops[index - 1])
  );
}

export function stopPins(
  t: TFunction,
  stops: Poi[],
  onPress?: (stop: Poi) => void
): Pin[] {
  const shown = thinOut(stops);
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
