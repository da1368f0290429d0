// The imported region, as the rest of the server uses it. Every call asks
// PostgreSQL which region is in use, so never make one inside a transaction.

import type { LatLng, RoutePlan } from '@softpedal/shared';
import type { BaseContext } from '../../context';
import type { GivenLine } from './engine/givenLine';
import { startEngine, type Engine } from './engineProcess';
import { currentRegion, isInside, type StoredRegion } from './region';

export interface Maps {
  /** The terrain's height at each point, or null where we have none. */
  heightsAt(points: LatLng[]): Promise<(number | null)[]>;
  /** The way through the waypoints, by road. */
  plan(waypoints: LatLng[]): Promise<RoutePlan>;
  /** A line as it is, with cues and heights where it lies on our map. */
  describeLine(line: GivenLine): Promise<RoutePlan>;
  importGpx(file: Uint8Array): Promise<RoutePlan>;
  close(): Promise<void>;
}

export async function openMaps(core: BaseContext): Promise<Maps> {
  let engine: Engine | undefined;

  /** Starts one at first use, after a crash and after an import. */
  function engineFor(region: StoredRegion | null): Engine {
    if (!engine?.isRunning() || engine.region?.folder !== region?.folder) {
      void engine?.stop();
      engine = startEngine(region, core.log);
    }
    return engine;
  }

  const inUse = async (): Promise<Engine> =>
    engineFor(await currentRegion(core));

  async function heightsAt(points: LatLng[]): Promise<(number | null)[]> {
    const region = await currentRegion(core);
    const none = points.map(() => null);
    if (!region || !points.some(isInside(region))) return none;
    const positions = points.map(({ lat, lng }) => ({ lat, lng }));
    // A track must be stored even while the engine is down.
    return engineFor(region)
      .ask('heightsAt', positions)
      .catch(() => none);
  }

  // The first rider to plan should not wait for the engine to load.
  const regionAtStart = await currentRegion(core);
  if (regionAtStart) engineFor(regionAtStart);

  return {
    heightsAt,
    plan: async waypoints => (await inUse()).ask('plan', waypoints),
    describeLine: async line => (await inUse()).ask('describeLine', line),
    importGpx: async file => (await inUse()).ask('importGpx', file),
    close: async () => engine?.stop(),
  };
}
