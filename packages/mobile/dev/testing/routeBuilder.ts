// A phone whose server plans straight lines, for tests of the builder.

import {
  asSinglePage,
  type PlanRequest,
  type Waypoint,
} from '@softpedal/shared';
import { selectDraft } from '../../src/store/routeDraft';
import type { Call } from './fakeServer';
import {
  planThrough,
  ROUTE_ID,
  sampleRoute,
  sampleStop,
  STOP_ID,
} from './records/routes';
import { startSignedInPhone, type TestPhone } from './testPhone';

export function straightPlan({ body }: Call): unknown {
  return planThrough((body as PlanRequest).waypoints);
}

/** Its rider has the sample route, which passes the sample stop. */
export async function startPlanningPhone(
  options?: Parameters<typeof startSignedInPhone>[0]
): Promise<TestPhone> {
  const phone = await startSignedInPhone(options);
  const { server } = phone;
  server.on('POST /routes/plan', straightPlan);
  server.on('GET /routes', asSinglePage([sampleRoute()]));
  server.on(new RegExp(`^POST /routes$| /routes/${ROUTE_ID}$`), sampleRoute());
  server.on(/^(GET \/pois|POST \/pois\/along)$/, asSinglePage([sampleStop()]));
  server.on(`GET /pois/${STOP_ID}`, sampleStop());
  return phone;
}

export function waypointsOn({ runtime }: TestPhone): Waypoint[] {
  return selectDraft(runtime.store.getState()).waypoints;
}
