// Says which town a point belongs to, for addresses and streets that name none.

import { offsetBetween, type LatLng, type Offset } from '@softpedal/shared';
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
  /** Set when the town is a village, and the point lies within it. */
  village: string | undefined;
  /** Every settlement that someone might say the point is in. */
  nearby: string[];
}

export type TownFinder = (point: LatLng) => Locality;

type Sort = (typeof SORTS)[number];

type NearestFinder = (
  from: Offset
) => { id: number; name: string; sort: Sort; radii: number } | null;

function indexSettlements(
  sort: Sort,
  areas: Feature[],
  origin: LatLng
): NearestFinder {
  const settlements = areas
    .filter(({ tags }) => tags.place === sort.place)
    .map(({ id, tags, points }) => ({
      id,
      name: tags.name ?? '',
      at: offsetBetween(origin, centreOf(boundsOf(points))),
    }));
  if (settlements.length === 0) return () => null;
  const index = new Flatbush(settlements.length);
  settlements.forEach(({ at }) => index.add(at.eastM, at.northM));
  index.finish();

  return ({ eastM, northM }) => {
    const nearest = settlements[index.neighbors(eastM, northM, 1)[0] ?? 0];
    if (!nearest) return null;
    const { id, name, at } = nearest;
    const distanceM = Math.hypot(at.eastM - eastM, at.northM - northM);
    return { id, name, sort, radii: distanceM / sort.radiusM };
  };
}

export function createTownFinder(areas: Feature[], origin: LatLng): TownFinder {
  const finders = SORTS.map(sort => indexSettlements(sort, areas, origin));

  return point => {
    const from = offsetBetween(origin, point);
    const found = finders
      .map(findNearest => findNearest(from))
      .filter(settlement => settlement !== null)
      .sort((a, b) => a.radii - b.radii);
    const town = found.find(({ sort }) => sort.isTown) ?? found[0];
    return {
      town: town?.name,
      townId: town?.id,
      village:
        town?.sort.place === 'village' && town.radii <= 1
          ? town.name
          : undefined,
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
