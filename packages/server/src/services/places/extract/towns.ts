// Says which town a point belongs to, for addresses and streets that name none.

import { offsetBetween, type LatLng } from '@softpedal/shared';
import Flatbush from 'flatbush';
import { boundsOf, centreOf } from '../bounds';
import type { Feature } from './readFeatures';

// The edge of a city is farther from its centre than from the next village's,
// so distances are measured in each sort's usual radius.
const SORTS = [
  { place: 'city', radiusM: 4000, isTown: true },
  { place: 'town', radiusM: 1600, isTown: true },
  { place: 'village', radiusM: 1000, isTown: true },
  { place: 'suburb', radiusM: 500, isTown: false },
  { place: 'hamlet', radiusM: 300, isTown: false },
];
const NEARBY_RADII = 3;

export interface Locality {
  town: string | undefined;
  /** Tells two towns of one name apart. */
  townId: number | undefined;
  /** Every settlement that someone might say the point is in. */
  nearby: string[];
}

export type TownFinder = (point: LatLng) => Locality;

type NearestFinder = (
  point: LatLng
) => { id: number; name: string; distanceM: number }[];

function indexSettlements(features: Feature[], origin: LatLng): NearestFinder {
  if (features.length === 0) return () => [];
  const settlements = features.map(({ id, tags, points }) => ({
    id,
    name: tags.name ?? '',
    ...offsetBetween(origin, centreOf(boundsOf(points))),
  }));
  const index = new Flatbush(settlements.length);
  settlements.forEach(({ eastM, northM }) => index.add(eastM, northM));
  index.finish();

  return point => {
    const { eastM, northM } = offsetBetween(origin, point);
    return index
      .neighbors(eastM, northM, 1)
      .flatMap(position => settlements[position] ?? [])
      .map(found => ({
        id: found.id,
        name: found.name,
        distanceM: Math.hypot(found.eastM - eastM, found.northM - northM),
      }));
  };
}

export function createTownFinder(areas: Feature[], origin: LatLng): TownFinder {
  const sorts = SORTS.map(sort => ({
    ...sort,
    nearest: indexSettlements(
      areas.filter(({ tags }) => tags.place === sort.place),
      origin
    ),
  }));

  return point => {
    const found = sorts
      .flatMap(({ nearest, radiusM, isTown }) =>
        nearest(point).map(({ id, name, distanceM }) => ({
          id,
          name,
          isTown,
          radii: distanceM / radiusM,
        }))
      )
      .sort((a, b) => a.radii - b.radii);
    const town = found.find(({ isTown }) => isTown) ?? found[0];
    return {
      town: town?.name,
      townId: town?.id,
      nearby: found
        .filter(({ radii }) => radii <= NEARBY_RADII)
        .map(({ name }) => name),
    };
  };
}

export function largestTown(areas: Feature[]): Feature | undefined {
  const people = ({ tags }: Feature): number => Number(tags.population) || 0;
  return SORTS.flatMap(({ place }) =>
    areas
      .filter(({ tags }) => tags.place === place)
      .sort((a, b) => people(b) - people(a))
  )[0];
}
