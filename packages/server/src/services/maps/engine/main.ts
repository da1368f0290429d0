// The map engine's process. It serves one region, or none, for all its life.

import { decodeLine } from '@softpedal/shared';
import { serveParent } from '../../../helpers/childProcess';
import { refuseWithoutMap, type StoredRegion } from '../region';
import { describeLine } from './matching/describeLine';
import type { Task, Tasks } from './messages';
import { createPlanner } from './planning/planner';
import { openValhalla } from './valhalla/valhalla';
import { askingRider, withTurns } from './valhalla/withTurns';
import { findWays } from './ways';

const region: StoredRegion | null = JSON.parse(process.env.REGION ?? 'null');
const valhalla = region && withTurns(openValhalla(region));
const planner = valhalla && createPlanner(valhalla);

const tasks: Tasks = {
  heightsAlong: polyline =>
    valhalla?.heightsAt(decodeLine(polyline)) ?? refuseWithoutMap(),
  nearBridgeOrTunnel: valhalla?.nearBridgeOrTunnel ?? refuseWithoutMap,
  snap: planner?.snap ?? refuseWithoutMap,
  plan: planner?.plan ?? refuseWithoutMap,
  planEach: planner?.planEach ?? refuseWithoutMap,
  describeLine: line => describeLine(valhalla, line),
  findWays: request =>
    valhalla ? findWays(valhalla, request) : refuseWithoutMap(),
};

serveParent(async ({ task, input, riderId }) =>
  askingRider.run(riderId, () => tasks[task as Task](input as never))
);
