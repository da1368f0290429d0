// Each village's back streets, which link the roads that meet in it.

import { angleTo, spotFrom } from './curves';
import type { Drawing, Spot } from './drawing';
import { VILLAGES } from './roads';
import { drawStreet, postcodeOf } from './streets';

// prettier-ignore
const STREET_NAMES = [
  'Church Lane', 'The Green', 'School Lane', 'Forge Row', 'Glebe Way',
  'Pound Lane', 'Well Street', 'Manor Road', 'Tithe Barn Lane', 'Elm Grove',
  'Malthouse Lane', 'Rectory Road', 'Brook Street',
];

/** A spot on each road out of a village, anticlockwise. */
function outskirts(centre: Spot, roads: Spot[][]): Spot[] {
  return roads
    .flatMap((road, roadIndex) => {
      const at = road.findIndex(
        ([east, north]) => Math.hypot(east - centre[0], north - centre[1]) < 1
      );
      const reach = 3 + (roadIndex % 4);
      return at < 0 ? [] : [road[at - reach], road[at + reach]];
    })
    .filter(spot => spot !== undefined)
    .sort((one, other) => angleTo(centre, one) - angleTo(centre, other));
}

export function drawVillages(map: Drawing, roads: Spot[][]): void {
  Object.entries(VILLAGES).forEach(([place, centre], village) => {
    map.node(centre, { place: 'village', name: place });
    const ends = outskirts(centre, roads);
    ends.forEach((from, street) => {
      const to = ends[street + 1];
      const name = STREET_NAMES[(village * 3 + street) % STREET_NAMES.length];
      if (!to || !name) return;
      const start = angleTo(centre, from);
      const sweep = angleTo(centre, to) - start;
      const bends = [1, 2, 3].map(quarter =>
        spotFrom(centre, start + (sweep * quarter) / 4, 210 + street * 25)
      );
      drawStreet(map, {
        name,
        place,
        postcode: postcodeOf(village + 2, street),
        line: [from, ...bends, to],
      });
    });
  });
}
