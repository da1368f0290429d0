import {
  decodeLine,
  distancesAlong,
  metresBetween,
  moveBy,
  pointAlong,
  turnsOf,
} from '@softpedal/shared';
import { DOMParser } from '@xmldom/xmldom';
import FitParser from 'fit-file-parser';
import { expect, test } from 'vitest';
import { importSampleRegion, samplePlace } from '../../../../dev/sampleRegion';
import { newRider } from '../../../../dev/testing/riders';
import {
  exportRoute,
  gpxOf,
  gpxTrack,
  importRoute,
  savedRoute,
} from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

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
  (await importRoute(rider, gpxOf(gpxTrack(line))).expect(200)).body;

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
  const file = await exportRoute(rider, loop.id);
  const { body } = await importRoute(rider, file.body);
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

test('a file of a few route points is planned through them', async () => {
  const route = waypoints.map(
    ({ lat, lng }) => `<rtept lat="${lat}" lon="${lng}"/>`
  );
  const { body } = await importRoute(rider, gpxOf('<rte>', ...route, '</rte>'));
  const planned = await rider.api.post('/routes/plan').send(body).expect(200);
  expect(body.waypoints).toHaveLength(waypoints.length);
  expect(body).toMatchObject(planned.body);
});

test('cues keep their places after a gap', async () => {
  const before = [-9000, -8900].map(northM =>
    moveBy(points[0], { eastM: 0, northM })
  );
  const { body } = await importRoute(rider, gpxOf(gpxTrack(before, points)));
  expect(body.steps).toEqual(turnsOfLoop(9000));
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

const cafe = await server.context.db
  .selectFrom('pois')
  .select(['id as poiId', 'lat', 'lng'])
  .where('name', '=', 'Salt & Crumb')
  .executeTakeFirstOrThrow();
const cafeLoop = await savedRoute(rider, {
  name: 'The long way to the café',
  visibility: 'public',
  waypoints: waypoints.toSpliced(-1, 0, cafe),
});

const exported = async (format, reader = rider) =>
  (await exportRoute(reader, cafeLoop.id, format).expect(200)).body;

async function fitCues(reader) {
  const fit = await new FitParser({ force: false }).parseAsync(
    await exported('fit', reader)
  );
  return fit.course_points.map(cue => ({
    ...cue,
    lat: cue.position_lat,
    lng: cue.position_long,
  }));
}

async function tcxElements(tag) {
  const tcx = new DOMParser().parseFromString(
    String(await exported('tcx')),
    'text/xml'
  );
  return Array.from(tcx.getElementsByTagName(tag));
}

const textIn = (element, tag) =>
  element.getElementsByTagName(tag)[0].textContent;

async function tcxCues() {
  return (await tcxElements('CoursePoint')).map(cue => ({
    lat: Number(textIn(cue, 'LatitudeDegrees')),
    lng: Number(textIn(cue, 'LongitudeDegrees')),
  }));
}

test('a GPX export lists the stops that the route was planned through', async () => {
  expect(String(await exported('gpx')).match(/<wpt.*/g)).toEqual([
    expect.stringContaining(
      `lat="${cafe.lat.toFixed(6)}" lon="${cafe.lng.toFixed(6)}"><name>Salt &amp; Crumb<`
    ),
  ]);
});

test.each([
  ['FIT', fitCues],
  ['TCX', tcxCues],
])('a %s course has every cue, in order and in its place', async (_, read) => {
  const line = decodeLine(cafeLoop.polyline);
  const distances = distancesAlong(line);
  const places = cafeLoop.steps
    .flatMap(turnsOf)
    .map(({ alongM }) => pointAlong(line, distances, alongM));
  const cues = await read();
  expect(cues).toHaveLength(places.length);
  for (const [index, place] of places.entries()) {
    expect(metresBetween(cues[index], place)).toBeLessThan(5);
  }
});

test('a course names its stops', async () => {
  expect(await fitCues()).toContainEqual(
    expect.objectContaining({ type: 'food', name: 'Salt & Crumb' })
  );
});

test('a course is worded in the language of the rider who takes it', async () => {
  const reader = await newRider(server);
  await reader.api.patch('/me').send({ language: 'de' }).expect(200);
  expect((await fitCues(reader)).at(-1).name).toBe('Ziel');
});

test.each([
  ['Course', /^Name Lap Track( CoursePoint)+$/],
  [
    'Lap',
    /^TotalTimeSeconds DistanceMeters BeginPosition EndPosition Intensity$/,
  ],
  ['Trackpoint', /^Time Position AltitudeMeters DistanceMeters$/],
  ['CoursePoint', /^Name Time Position PointType Notes$/],
])('a TCX %s keeps the order of the schema', async (tag, order) => {
  const [element] = await tcxElements(tag);
  const children = Array.from(element.childNodes).flatMap(
    node => node.tagName ?? []
  );
  expect(children.join(' ')).toMatch(order);
});

test.each([
  ['Course', 15],
  ['CoursePoint', 10],
])('the name of a TCX %s has at most %i letters', async (tag, most) => {
  const lengths = (await tcxElements(tag)).map(
    element => textIn(element, 'Name').length
  );
  expect(Math.max(...lengths)).toBe(most);
});
