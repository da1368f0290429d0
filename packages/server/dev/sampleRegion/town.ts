// Port Merrow: a grid of streets above a quay.

import type { Drawing, Spot, Tags } from './drawing';
import { drawStreet, postcodeOf } from './streets';

const TOWN = 'Port Merrow';

const WEST_TO_EAST = [
  'Station Road',
  'Albion Street',
  'High Street',
  'Market Street',
  'Harbour Parade',
];
const SOUTH_TO_NORTH = [
  'Ropewalk',
  'Chapel Street',
  'Coopers Row',
  'Quay Street',
  'Pilot Street',
  'Sailmakers Lane',
  'Victoria Terrace',
];
const STREET_TAGS: Record<string, Tags> = {
  'High Street': { highway: 'secondary' },
  'Quay Street': { highway: 'tertiary' },
  'Market Street': { oneway: 'yes', 'oneway:bicycle': 'no' },
  'Coopers Row': { oneway: 'yes' },
};

/** The streets bend a little, round the bay. */
function corner(column: number, row: number): Spot {
  const fromMiddle = column - 3;
  return [fromMiddle * (190 - row * 9), 4000 + row * 160 + fromMiddle ** 2 * 9];
}

export const QUAY: Spot = [0, 5030];
export const TOWN_GATES = {
  southGate: corner(3, 0),
  westGate: corner(0, 2),
  eastGate: corner(6, 2),
  station: corner(6, 0),
};

export function drawTown(map: Drawing): void {
  map.node(corner(3, 2), { place: 'town', name: TOWN });
  const streets = [
    ...WEST_TO_EAST.map((name, row) => ({
      name,
      line: SOUTH_TO_NORTH.map((_, column) => corner(column, row)),
    })),
    ...SOUTH_TO_NORTH.map((name, column) => ({
      name,
      line: WEST_TO_EAST.map((_, row) => corner(column, row)),
    })),
  ];
  streets.forEach((street, index) =>
    drawStreet(map, {
      ...street,
      place: TOWN,
      postcode: postcodeOf(1, index),
      tags: STREET_TAGS[street.name],
    })
  );

  const bend: Spot = [-110, 4800];
  map.way([corner(3, 4), [10, 4740], bend, [-90, 4930], QUAY], {
    highway: 'tertiary',
    name: 'Ferry Road',
  });
  map.way([corner(2, 4), bend], { highway: 'steps', name: 'Pilgrim Steps' });
}
