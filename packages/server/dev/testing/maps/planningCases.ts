// Many small cases of routing on one tiny map, each with roads of its own.
// Spots are written `east,north` in metres, as in '0 500,200 1000'.

import type { LatLng, RoadChoice, RoutePlan } from '@softpedal/shared';
import type { Spot, Tags } from '../../sampleRegion/drawing';
import type { StandInServer } from '../../standInServer';
import { at, importTinyMap } from './tinyMaps';
import { newRider, type TestRider } from '../riders';

const CASES_APART_M = 2500;
const FIRST_CASE_M = -50_000;

/** A way, which is a residential street unless its tags say otherwise, or a node. */
type Element = [spots: string, tags?: Tags];

interface PlanningCases {
  rider: TestRider;
  pointsIn(name: string, spots: string): LatLng[];
  plan(name: string, spots: string, roads?: RoadChoice): Promise<RoutePlan>;
}

export function parseSpots(northM: number, text: string): Spot[] {
  return text.split(' ').map(pair => {
    const [east = 0, north = 0] = pair.split(',').map(Number);
    return [east, northM + north];
  });
}

export async function importCases(
  server: StandInServer,
  cases: Record<string, Element[]>
): Promise<PlanningCases> {
  const names = Object.keys(cases);
  const spotsIn = (name: string, text: string): Spot[] =>
    parseSpots(FIRST_CASE_M + names.indexOf(name) * CASES_APART_M, text);
  const pointsIn = (name: string, text: string): LatLng[] =>
    spotsIn(name, text).map(spot => at(...spot));

  await importTinyMap(server, map => {
    for (const [name, elements] of Object.entries(cases)) {
      for (const [text, tags] of elements) {
        const [first, ...rest] = spotsIn(name, text);
        if (!first) continue;
        if (rest.length === 0) map.node(first, tags);
        else map.way([first, ...rest], { highway: 'residential', ...tags });
      }
    }
  });
  const rider = await newRider(server);

  return {
    rider,
    pointsIn,
    async plan(name, text, roads) {
      const request = { waypoints: pointsIn(name, text), roads };
      return (await rider.api.post('/routes/plan').send(request).expect(200))
        .body;
    },
  };
}
