// What Valhalla is told about the bike, for each choice of roads.

import type { RoadChoice } from '@softpedal/shared';

/** A change here moves the legs of saved routes when they are next edited. */
const DIRECT = {
  bicycle_type: 'Road',
  use_roads: 0.4,
  use_hills: 0.5,
  avoid_bad_surfaces: 0.5,
  // Most gates stop only cars.
  gate_penalty: 90,
};

/** These go with the Quiet network's tags, in `import/routingTags.ts`. */
const QUIET = {
  ...DIRECT,
  use_roads: 0.5,
  avoid_bad_surfaces: 0.35,
  // A main road is not to be dodged by back yards, private drives or many turns.
  maneuver_penalty: 15,
  service_penalty: 60,
  destination_only_penalty: 1800,
  private_access_penalty: 1350,
};

export function costingFor(roads: RoadChoice): object {
  return {
    costing: 'bicycle',
    costing_options: { bicycle: roads === 'quiet' ? QUIET : DIRECT },
    directions_type: 'none',
  };
}
