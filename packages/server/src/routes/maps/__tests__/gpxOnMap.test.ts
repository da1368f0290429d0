import { decodeLine, moveBy } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { importSampleRegion, samplePlace } from '../../../../dev/sampleRegion';
import { newRider } from '../../../../dev/testing/riders';
import {
  exportGpx,
  gpxOf,
  gpxTrack,
  importGpx,
  savedRoute,
} from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
const rider = await newRider(server);
await importSampleRegion(server.context);

const waypoints = [
  'Ashmoor',
  'Highmere',
  'Withycross',
  'Orrin',
  'Cobley',
  'Ashmoor',
].map(samplePlace);
const loop = await savedRoute(rider, { waypoints });
const points = decodeLine(loop.polyline);

const imported = async line =>
  (await importGpx(rider, gpxOf(gpxTrack(line))).expect(200)).body;

/** The loop's turns, for a line on which the loop starts after `startM`. */
const turnsOfLoop = (startM = 0) =>
  expect.arrayContaining(
    ['Withy Shute', 'Old Railway Trail', 'Cobley Road'].map(roadName => {
      const { alongM } = loop.steps.find(step => step.roadName === roadName);
      return expect.objectContaining({
        roadName,
        alongM: expect.closeTo(startM + alongM, -2),
      });
    })
  );

test('an export, imported again, gives the same line and heights', async () => {
  const file = await exportGpx(rider, loop.id);
  const { body } = await importGpx(rider, file.body);
  expect(body.polyline).toBe(loop.polyline);
  expect(body.elevations).toEqual(loop.elevations);
});

test('a line on our map takes the terrain’s heights over its own', async () => {
  const plan = await imported(points.map(point => ({ ...point, ele: 2000 })));
  expect(plan.gainM).toBe(loop.gainM);
});

test('a line a little beside our roads gains their cues', async () => {
  const plan = await imported(
    points.map(point => moveBy(point, { eastM: 6, northM: -5 }))
  );
  expect(plan.steps).toEqual(turnsOfLoop());
});

test.each([
  ['beyond the map', -40_000],
  ['across fields', -900],
])(
  'a line that starts %s gains cues once it joins our roads',
  async (_, offsetM) => {
    const approach = Array.from({ length: 20 }, (_, step) => {
      const awayM = (offsetM * (20 - step)) / 20;
      return moveBy(points[0], { eastM: awayM, northM: awayM });
    });
    const plan = await imported([...approach, ...points]);
    expect(plan.steps).toEqual(turnsOfLoop(plan.distanceM - loop.distanceM));
  }
);

test('cues resume after a part that follows no road', async () => {
  const astray = points.map((point, index) =>
    index > 15 && index < 70 ? moveBy(point, { eastM: 0, northM: -400 }) : point
  );
  const plan = await imported(astray);
  expect(plan.steps).toEqual(turnsOfLoop(plan.distanceM - loop.distanceM));
});

test('no roads are guessed between points that lie miles apart', async () => {
  const { steps } = await imported(waypoints);
  expect(steps.map(step => step.manoeuvre)).toEqual(['start', 'arrive']);
});

test('every lap of a line over 200 km gets its own cues', async () => {
  const plan = await imported(Array(12).fill(points).flat());
  expect(plan.distanceM).toBeGreaterThan(200_000);
  for (let lap = 0; lap < 12; lap++) {
    expect(plan.steps).toEqual(turnsOfLoop(lap * loop.distanceM));
  }
});

test('an imported line keeps its cues when it is saved', async () => {
  const plan = await imported(points);
  expect(await savedRoute(rider, plan)).toMatchObject({
    ...plan,
    waypoints: [],
  });
});

test('an export lists the stops that the route was planned through', async () => {
  const {
    id: poiId,
    lat,
    lng,
  } = await server.context.db
    .selectFrom('pois')
    .selectAll()
    .where('name', '=', 'Salt & Crumb')
    .executeTakeFirstOrThrow();
  const route = await savedRoute(rider, {
    waypoints: [samplePlace('Cobley'), { lat, lng, poiId }],
  });
  const { body } = await exportGpx(rider, route.id);
  expect(String(body).match(/<wpt.*/g)).toEqual([
    expect.stringContaining(
      `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"><name>Salt &amp; Crumb<`
    ),
  ]);
});
