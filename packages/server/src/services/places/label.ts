// Names a point that was picked on the map.

import { metresBetween, nearestSpot, type LatLng } from '@softpedal/shared';
import type { BaseContext } from '../../context';
import { roadsAround } from './roads';
import { liesAround } from './spatial';
import { joinLabel } from './words';

const ADDRESS_REACH_M = 40;
const STREET_REACH_M = 300;

function nearestWithin(
  reachM: number,
  candidates: { label: string; distanceM: number }[]
): string | null {
  const [nearest] = candidates.toSorted((a, b) => a.distanceM - b.distanceM);
  return nearest && nearest.distanceM <= reachM ? nearest.label : null;
}

async function addressAt(
  { db }: Pick<BaseContext, 'db'>,
  point: LatLng
): Promise<string | null> {
  const places = await db
    .selectFrom('places')
    .select(['label', 'lat', 'lng'])
    .where('kind', 'in', ['address', 'stop', 'station', 'landmark'])
    .where(liesAround(point, ADDRESS_REACH_M))
    // At one spot, "The Old Forge, 5 High Street" goes before "5 High Street".
    .orderBy('houseNumber', order => order.nullsFirst())
    .execute();
  return nearestWithin(
    ADDRESS_REACH_M,
    places.map(place => ({ ...place, distanceM: metresBetween(place, point) }))
  );
}

async function streetAt(
  context: Pick<BaseContext, 'db'>,
  point: LatLng
): Promise<string | null> {
  const roads = await roadsAround(context, point, STREET_REACH_M);
  return nearestWithin(
    STREET_REACH_M,
    roads
      .filter(road => road.name)
      .map(({ name, town, points }) => ({
        label: joinLabel(name, town),
        distanceM: nearestSpot(points, point).offLineM,
      }))
  );
}

/** The nearest address, else the nearest named street, else null. */
export async function labelAt(
  context: Pick<BaseContext, 'db'>,
  point: LatLng
): Promise<string | null> {
  return (await addressAt(context, point)) ?? streetAt(context, point);
}
