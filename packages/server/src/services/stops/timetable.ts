// When the riders reach each place on a line.

import {
  climbsAlong,
  indexAlong,
  totalAt,
  type PlannedStop,
} from '@softpedal/shared';
import type { TaskContext } from '../../context';
import { progressOnRoute } from '../tracks/progress';
import type { ArrivalWindow } from './hours';
import { arrivalAfter, type Outing } from './outing';

interface Profile {
  /** How far along the line each of its points lies. */
  distances: number[];
  elevations?: number[];
  plannedStops: PlannedStop[];
}

/** A rider who is out goes on from where they are, at the pace ridden so far. */
export async function makeTimetable(
  context: TaskContext,
  userId: string,
  outing: Outing,
  { distances, elevations = [], plannedStops }: Profile
): Promise<(alongM: number) => ArrivalWindow> {
  const climbs = climbsAlong(elevations);
  const rideId = outing.underwayRideId;
  const progress =
    rideId && (await progressOnRoute(context, { rideId, userId }));

  function climbTo(alongM: number): number {
    const index = indexAlong(distances, alongM);
    const [fromM = 0, toM = Infinity] = distances.slice(index, index + 2);
    return totalAt(climbs, index + (alongM - fromM) / (toM - fromM || 1));
  }

  return toM => {
    const isAhead = progress && toM >= progress.outlook.alongM;
    const fromM = isAhead ? progress.outlook.alongM : 0;
    const departure = isAhead
      ? { startsAt: context.clock.now(), speedKmh: progress.speedKmh }
      : outing;
    const onTheWay = plannedStops.filter(
      ({ alongM }) => alongM > fromM && alongM < toM
    );
    return arrivalAfter(departure, {
      distanceM: toM - fromM,
      gainM: climbTo(toM) - climbTo(fromM),
      stopCount: onTheWay.length,
    });
  };
}
