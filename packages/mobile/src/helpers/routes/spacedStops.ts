// Picks a few stops that are spread along a route, since a town has dozens.

import type { Poi } from '@softpedal/shared';

const STRETCHES = 12;

const isFavoured = ({
  planned,
  recommendation,
  savedBy,
  notes,
}: Poi): boolean =>
  [planned, recommendation, savedBy, notes.length].some(Boolean);
const detourOf = ({ offRouteM = 0 }: Poi): number => offRouteM;
const markOf = ({ alongM = 0 }: Poi): number => alongM;

/** Every favoured stop, and between them those nearest to the road. */
export function spacedStops(stops: Poi[]): Poi[] {
  if (stops.length <= STRETCHES) return stops;
  const gapM = (stops.at(-1)?.alongM ?? 0) / STRETCHES;
  const kept = stops.filter(isFavoured);
  for (const stop of [...stops].sort((a, b) => detourOf(a) - detourOf(b))) {
    if (kept.every(other => Math.abs(markOf(other) - markOf(stop)) >= gapM))
      kept.push(stop);
  }
  return stops.filter(stop => kept.includes(stop));
}
