// Picks the few stops worth planning a break around, and says why.

import {
  MINUTE_MS,
  type Opening,
  type Poi,
  type PoiCategory,
  type StopReason,
} from '@softpedal/shared';

const MAX_RECOMMENDED = 3;
const SHORT_DETOUR_M = 150;
const MIDDLE = { from: 1 / 3, to: 2 / 3 };
/** Nobody takes a break right after the start, or right before the finish. */
const BREAKS = { from: 0.05, to: 0.95 };
const SHORTEST_BREAK_MS = 20 * MINUTE_MS;

const REASON_POINTS: Record<StopReason, number> = {
  openOnArrival: 4,
  knownToGroup: 4,
  nearMiddle: 3,
  savedByRiders: 3,
  shortDetour: 1,
};

/** Water and bike shops are errands, not breaks. */
const CATEGORY_POINTS: Partial<Record<PoiCategory, number>> = {
  cafe: 3,
  restaurant: 1,
  rest: 1,
};

/** However early or late in their window the riders come. */
export function mayBeOpenForBreak({
  state,
  latestAt,
  changesAt,
}: Opening): boolean {
  if (state !== 'open') return state === 'unknown';
  return (
    changesAt === null ||
    Date.parse(changesAt) - Date.parse(latestAt) >= SHORTEST_BREAK_MS
  );
}

function allowsBreak({ category, suitsGroup, opening }: Poi): boolean {
  return (
    category in CATEGORY_POINTS && suitsGroup && mayBeOpenForBreak(opening)
  );
}

function reasonsFor(stop: Poi, routeM: number): StopReason[] {
  const {
    opening,
    savedCount,
    savedBy,
    alongM = 0,
    offRouteM = Infinity,
  } = stop;
  const reasons: StopReason[] = [];
  if (opening.state === 'open') reasons.push('openOnArrival');
  if (offRouteM <= SHORT_DETOUR_M) reasons.push('shortDetour');
  if (stop.notes.length > 0) reasons.push('knownToGroup');
  if (savedCount > (savedBy ? 1 : 0)) reasons.push('savedByRiders');
  if (alongM > routeM * MIDDLE.from && alongM < routeM * MIDDLE.to) {
    reasons.push('nearMiddle');
  }
  return reasons;
}

/** The same stops in the same order, the best with a `recommendation`. */
export function withRecommendations(stops: Poi[], routeM = 0): Poi[] {
  const best = stops
    .filter(allowsBreak)
    .filter(
      ({ alongM = 0 }) =>
        alongM >= routeM * BREAKS.from && alongM <= routeM * BREAKS.to
    )
    .map(stop => {
      const reasons = reasonsFor(stop, routeM);
      const points = reasons.reduce(
        (sum, reason) => sum + REASON_POINTS[reason],
        CATEGORY_POINTS[stop.category] ?? 0
      );
      const detourM = stop.offRouteM ?? stop.distanceM ?? 0;
      return { stop, reasons, points, detourM };
    })
    .filter(({ reasons }) => reasons.length > 0)
    .sort(
      (a, b) =>
        b.points - a.points ||
        b.stop.savedCount - a.stop.savedCount ||
        a.detourM - b.detourM
    )
    .slice(0, MAX_RECOMMENDED);

  const recommendations = new Map(
    best.map(({ stop, reasons }, index) => [stop, { rank: index + 1, reasons }])
  );
  return stops.map(stop => {
    const recommendation = recommendations.get(stop);
    return recommendation ? { ...stop, recommendation } : stop;
  });
}
