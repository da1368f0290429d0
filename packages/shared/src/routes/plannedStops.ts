// The stops that a route calls at. Each is one of its steps.

import type { LatLng } from '../geometry/distance';
import { decodeLine, distancesAlong } from '../geometry/lines';
import type { RoutePlan, RouteStep } from './contracts';
import { metresRidden } from './spans';
import { nearestSpot, totalAt } from './stopOnLine';

/** A stop this near a line lies along it. */
export const STOP_REACH_M = 500;

export interface PlannedStop {
  poiId: string;
  alongM: number;
}

export function plannedStopsOf(steps: RouteStep[]): PlannedStop[] {
  return steps.flatMap(({ stop, alongM }) =>
    stop ? { poiId: stop.poiId, alongM } : []
  );
}

function withSteps(plan: RoutePlan, steps: RouteStep[]): RoutePlan {
  const gaps = plan.notes
    .filter(({ kind }) => kind === 'gap')
    .map(({ alongM, distanceM }) => ({
      fromM: alongM,
      toM: alongM + distanceM,
    }));
  return {
    ...plan,
    steps: steps.map((step, index) => {
      const span = {
        fromM: step.alongM,
        toM: (steps[index + 1] ?? step).alongM,
      };
      return { ...step, distanceM: metresRidden(span, gaps) };
    }),
  };
}

export function withoutStop(plan: RoutePlan, poiId: string): RoutePlan {
  return withSteps(
    plan,
    plan.steps.filter(({ stop }) => stop?.poiId !== poiId)
  );
}

/** Calls at the stop without moving the line. Null if that passes too far off. */
export function withStop(
  plan: RoutePlan,
  { id: poiId, name, ...point }: LatLng & { id: string; name: string }
): RoutePlan | null {
  const line = decodeLine(plan.polyline);
  const { position, offLineM } = nearestSpot(line, point);
  if (offLineM > STOP_REACH_M) return null;

  const alongM = totalAt(distancesAlong(line), position);
  const { steps } = withoutStop(plan, poiId);
  const earlier = steps.filter(
    step => step.manoeuvre === 'start' || step.alongM < alongM
  );
  const step: RouteStep = {
    manoeuvre: 'stop',
    roadName: null,
    stop: { poiId, name },
    instruction: name ? `Stop at ${name}` : 'Stop',
    alongM,
    distanceM: 0,
  };
  return withSteps(plan, [...earlier, step, ...steps.slice(earlier.length)]);
}
