// The imported region, as the rest of the server uses it. Every call asks
// PostgreSQL which region is in use, so never make one inside a transaction.

import path from 'node:path';
import type { LatLng, RoutePlan, Ways, WaysRequest } from '@softpedal/shared';
import type { BaseContext } from '../../context';
import { startChild, type Child } from '../../helpers/childProcess';
import { ApiError } from '../../helpers/errors';
import type { Log } from '../../helpers/log';
import { createTurns } from '../../helpers/turns';
import type { Input, Output, Task } from './engine/messages';
import type { RoutingRequest } from './engine/planning/planner';
import type { RoutingPoint } from './engine/planning/snap';
import { upgradeRegion } from './import/upgradeRegion';
import type { GivenLine } from './lines/givenLine';
import type { Heights } from './lines/points';
import { currentRegion, type StoredRegion } from './region';

/** Each call waits for the turn of the rider that it names. */
export interface Maps {
  /** The terrain's height at each point, or null where we have none. */
  heightsAlong(polyline: string, riderId: string): Promise<Heights>;
  /** For each point, whether a road beside it runs over or under the terrain. */
  nearBridgeOrTunnel(points: LatLng[], riderId: string): Promise<boolean[]>;
  /** Each waypoint, moved onto the road that it means. */
  snap(waypoints: RoutingPoint[], riderId: string): Promise<RoutingPoint[]>;
  /** The way through the waypoints, by road. */
  plan(request: RoutingRequest, riderId: string): Promise<RoutePlan>;
  /** Many plans in one turn, with null for each that `plan` would refuse. */
  planEach(
    requests: RoutingRequest[],
    riderId: string
  ): Promise<(RoutePlan | null)[]>;
  /** A line as it is, with cues and heights where it lies on our map. */
  describeLine(line: GivenLine, riderId: string): Promise<RoutePlan>;
  /** The short way from a rider to each of a few places. */
  findWays(request: WaysRequest, riderId: string): Promise<Ways>;
  close(): Promise<void>;
}

export function startEngine(region: StoredRegion | null, log: Log): Child {
  return startChild(
    {
      name: 'map engine',
      entry: path.join(import.meta.dirname, 'engine/main.ts'),
      preload: ['zod'],
      environment: { REGION: JSON.stringify(region) },
      whenEnded: new ApiError(
        'routing_unavailable',
        'Routing is restarting. Try again.'
      ),
    },
    log
  );
}

export async function openMaps(core: BaseContext): Promise<Maps> {
  // The engine interleaves the tasks that it has; these limits bound its memory.
  const inTurn = createTurns({
    atOnce: 8,
    atOncePerRider: 1,
    waitingPerRider: 32,
  });
  const regionAtStart = await currentRegion(core);
  if (regionAtStart) await upgradeRegion(regionAtStart, core.log);
  let engine: { child: Child; folder?: string } | undefined;

  /** Starts one at first use, after a crash and after an import. */
  function engineFor(region: StoredRegion | null): Child {
    if (!engine?.child.isRunning() || engine.folder !== region?.folder) {
      void engine?.child.stop();
      engine = { child: startEngine(region, core.log), folder: region?.folder };
    }
    return engine.child;
  }

  function asking<Name extends Task>(
    task: Name
  ): (input: Input<Name>, riderId: string) => Promise<Output<Name>> {
    return (input, riderId) =>
      inTurn(riderId, async (): Promise<Output<Name>> => {
        const child = engineFor(await currentRegion(core));
        const now = core.clock.now().getTime();
        return (await child.call({
          task,
          input,
          riderId,
          now,
        })) as Output<Name>;
      });
  }

  // The first rider to plan should not wait for the engine to load.
  if (regionAtStart) engineFor(regionAtStart);

  return {
    heightsAlong: asking('heightsAlong'),
    nearBridgeOrTunnel: asking('nearBridgeOrTunnel'),
    snap: asking('snap'),
    plan: asking('plan'),
    planEach: asking('planEach'),
    describeLine: asking('describeLine'),
    findWays: asking('findWays'),
    close: async () => engine?.child.stop(),
  };
}
