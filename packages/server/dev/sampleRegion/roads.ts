// The roads between the sample island's places.

import { ring, winding } from './curves';
import type { Drawing, Spot, Tags } from './drawing';
import { ISLET } from './land';
import { QUAY, TOWN_GATES } from './town';

export const VILLAGES = {
  Eastcombe: [5800, 3700],
  Gullhaven: [8700, 600],
  Saltwick: [6600, -3000],
  Orrin: [1000, -4800],
  Withycross: [-4000, -3500],
  Tarnhead: [-8600, -600],
  Hollowford: [-5800, 2900],
  Ashmoor: [0, 300],
  Highmere: [-3800, 0],
  Cobley: [4200, 200],
} satisfies Record<string, Spot>;

const AT = {
  ...VILLAGES,
  ...TOWN_GATES,
  roundaboutNorth: [0, 3525],
  roundaboutEast: [25, 3500],
  roundaboutSouth: [0, 3475],
  roundaboutWest: [-25, 3500],
  barrowCross: [-2600, 2200],
  northCliff: [-3000, 4500],
  millCorner: [3000, 4800],
  halt: [2000, 2900],
  downGate: [-300, -2100],
  southHalt: [3100, -2000],
  chine: [3900, -4200],
} satisfies Record<string, Spot>;

type Via = keyof typeof AT | Spot;

const KINDS = {
  main: { sway: 0.03, tags: { highway: 'primary' } },
  coast: { sway: 0.05, tags: { highway: 'secondary' } },
  minor: { sway: 0.07, tags: { highway: 'tertiary' } },
  lane: { sway: 0.09, tags: { highway: 'unclassified' } },
  trail: { sway: 0.02, tags: { highway: 'cycleway', surface: 'asphalt' } },
  gravel: {
    sway: 0.08,
    tags: { highway: 'track', surface: 'gravel', bicycle: 'yes' },
  },
} satisfies Record<string, { sway: number; tags: Tags }>;

// prettier-ignore
const ROADS: [name: string, kind: keyof typeof KINDS, ...through: Via[]][] = [
  ['Ashmoor Road', 'main', 'southGate', 'roundaboutNorth'],
  ['Ashmoor Road', 'main', 'roundaboutSouth', [250, 1900], 'Ashmoor'],
  ['Orrin Road', 'main', 'Ashmoor', 'downGate', 'Orrin'],
  ['Eastcombe Road', 'main', 'eastGate', 'millCorner', 'Eastcombe'],
  ['Hollowford Road', 'coast', 'westGate', 'northCliff', 'Hollowford'],
  ['Sunset Drive', 'coast', 'Hollowford', [-7900, 1500], 'Tarnhead'],
  ['Wreckers Road', 'coast', 'Tarnhead', [-6700, -2900], 'Withycross'],
  ['Undercliff Road', 'coast', 'Withycross', [-1500, -4500], 'Orrin'],
  ['Chine Road', 'coast', 'Orrin', 'chine', 'Saltwick'],
  ['Saltings Road', 'coast', 'Saltwick', [8400, -1400], 'Gullhaven'],
  ['Gullhaven Road', 'coast', 'Gullhaven', [7700, 2500], 'Eastcombe'],
  ['Beacon Hill', 'minor', 'Tarnhead', [-6200, -700], 'Highmere'],
  ['Highmere Road', 'minor', 'Highmere', [-1900, 150], 'Ashmoor'],
  ['Cobley Road', 'minor', 'Ashmoor', [2100, -100], 'Cobley'],
  ['Kite Hill', 'minor', 'Cobley', [6400, 700], 'Gullhaven'],
  ['Shepherds Lane', 'lane', 'Hollowford', [-5000, 1300], 'Highmere'],
  ['Withy Shute', 'lane', 'Highmere', [-3700, -1800], 'Withycross'],
  ['Barrow Lane', 'lane', 'roundaboutWest', 'barrowCross', 'Highmere'],
  ['Knap Lane', 'lane', 'barrowCross', 'northCliff'],
  ['Halt Lane', 'lane', 'roundaboutEast', [900, 2900], 'halt'],
  ['Windmill Lane', 'lane', 'halt', 'millCorner'],
  ['Orchard Lane', 'lane', 'Eastcombe', [5100, 2000], 'Cobley'],
  ['Forest Lane', 'lane', 'Cobley', [5200, -1500], 'Saltwick'],
  ['Down Lane', 'lane', 'downGate', [1400, -2400], 'southHalt', 'chine'],
  ['Old Railway Trail', 'trail', 'station', [1300, 3650], 'halt', [2600, 2200]],
  ['Old Railway Trail', 'trail', [2750, 2020], 'Cobley', 'southHalt', [2300, -3500], 'Orrin'],
  ['The Drove', 'gravel', 'downGate', [-2200, -2600], 'Withycross'],
  ['Lighthouse Track', 'gravel', 'Tarnhead', [-9700, -850]],
];

/** Draws the roads and gives their lines, for the villages to grow along. */
export function drawRoads(map: Drawing): Spot[][] {
  map.way(ring([0, 3500], 25, 12), {
    highway: 'primary',
    junction: 'roundabout',
  });
  map.way(
    [
      [2600, 2200],
      [2750, 2020],
    ],
    { ...KINDS.trail.tags, name: 'Old Railway Trail', bridge: 'yes' }
  );
  const slipway: Spot = [ISLET[0], ISLET[1] - 400];
  map.way([QUAY, [-80, 5700], slipway], {
    route: 'ferry',
    name: 'Little Merrow Ferry',
    bicycle: 'yes',
    duration: '00:10',
  });
  map.way(winding([slipway, ISLET, [-380, 7120]], 0.08), {
    ...KINDS.lane.tags,
    name: 'Slipway Lane',
  });

  return ROADS.map(([name, kind, ...through]) => {
    const spots = through.map(via => (typeof via === 'string' ? AT[via] : via));
    const line = winding(spots, KINDS[kind].sway);
    map.way(line, { ...KINDS[kind].tags, name });
    return line;
  });
}
