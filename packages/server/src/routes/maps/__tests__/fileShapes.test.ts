// What an import makes of gaps, strays, pieces and courses, with no region.

import { decodeLine, encodeLine, MINUTE_MS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import {
  fitRecording,
  gpxRecording,
  tcxRecording,
} from '../../../../dev/testing/inputs/deviceFiles';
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

const START = Date.parse('2026-05-28T09:00:00Z');

/** Points 111 m and 20 s apart, due north from (50, 8). */
const north = (from, to, lateMs = 0) =>
  Array.from({ length: to - from + 1 }, (_, index) => ({
    lat: (50_000 + from + index) / 1000,
    lng: 8,
    t: START + index * 20_000 + lateMs,
    speedKmh: 20,
  }));

const imported = async (file, query = {}) =>
  (await importRoute(rider, file).query(query).expect(200)).body;
const importedTrack = (...segments) => imported(gpxOf(gpxTrack(...segments)));
const gapOf = (alongM, distanceM) => ({ kind: 'gap', alongM, distanceM });

const FERRY = [north(0, 10), north(17, 27)];
const TWO_ROUTES = gpxOf(gpxTrack(north(0, 10)), gpxTrack(north(30, 50)));

test('segments that lie apart are one route, with a gap that does not count', async () => {
  expect(await importedTrack(...FERRY)).toMatchObject({
    distanceM: 2224,
    notes: [gapOf(1112, 778)],
    steps: [{ distanceM: 2224 }, { alongM: 3002 }],
  });
});

test('a hop by train inside a segment is a gap', async () => {
  const file = gpxRecording([
    ...north(0, 10),
    ...north(280, 290, 30 * MINUTE_MS),
  ]);
  expect(await imported(file)).toMatchObject({
    distanceM: 2224,
    notes: [gapOf(1112, 30_023)],
  });
});

test('a rise across a gap is no climb', async () => {
  const segments = FERRY.map((points, index) =>
    points.map(point => ({ ...point, ele: 100 + index * 500 }))
  );
  expect((await importedTrack(...segments)).gainM).toBe(0);
});

test('a gap survives saving, exporting and importing again', async () => {
  const plan = await importedTrack(...FERRY);
  const file = await exportRoute(rider, (await savedRoute(rider, plan)).id);
  expect(await imported(file.body)).toEqual(plan);
});

test('a caller cannot shorten a route with a gap that its line does not have', async () => {
  const route = await savedRoute(rider, {
    polyline: encodeLine(north(0, 10)),
    notes: [gapOf(0, 1000)],
  });
  expect(route).toMatchObject({ distanceM: 1112, notes: [] });
});

test.each([
  [
    'segments out of order',
    [gpxTrack(north(10, 20), north(0, 10), north(20, 30))],
  ],
  [
    'a reversed segment',
    [gpxTrack(north(0, 10), north(10, 20).reverse(), north(20, 30))],
  ],
  [
    'tracks out of order',
    [north(10, 20), north(0, 10), north(20, 30)].map(points =>
      gpxTrack(points)
    ),
  ],
])('a file with %s gives one unbroken line', async (_, tracks) => {
  expect(await imported(gpxOf(...tracks))).toMatchObject({
    distanceM: 3336,
    notes: [],
  });
});

test('a way out and back by ferry keeps its order', async () => {
  const island = [...north(30, 40), ...north(30, 40).reverse()];
  const plan = await importedTrack(
    north(0, 10),
    island,
    north(0, 10).reverse()
  );
  expect(decodeLine(plan.polyline).at(-1)).toEqual({ lat: 50, lng: 8 });
});

test.each([
  ['7 km off', { lat: 50.005, lng: 8.1 }],
  ['at (0, 0)', { lat: 0, lng: 0 }],
])('a stray point %s adds nothing', async (_, stray) => {
  expect((await importedTrack(north(0, 10).with(5, stray))).distanceM).toBe(
    1112
  );
});

test('a planned way out and back along a straight pier is kept', async () => {
  const pier = [...north(0, 10), ...north(16, 16), ...north(0, 10).reverse()];
  expect((await importedTrack(pier)).distanceM).toBe(3558);
});

test.each([
  ['zeros on a flat road', 0, [0, 0, 400, 400, 0, 400]],
  ['a rise from the sea', 30, [0, 0, 6, 14, 22, 30]],
  ['only zeros', null, [0, 0, 0, 0, 0, 0]],
  ['no heights', null, []],
])('with %s the climb is %s', async (_, gainM, heights) => {
  const points = north(0, 5).map((point, index) => ({
    ...point,
    ele: heights[index],
  }));
  const route = await savedRoute(rider, await importedTrack(points));
  expect(route.gainM).toBe(gainM);
});

test('a route follows the shape in Garmin’s extension', async () => {
  const file = gpxOf(`<rte>
    <rtept lat="50" lon="8"><extensions><gpxx:RoutePointExtension>
      <gpxx:rpt lat="50.01" lon="8"/><gpxx:rpt lat="50.01" lon="8.02"/>
    </gpxx:RoutePointExtension></extensions></rtept>
    <rtept lat="50" lon="8.02"/>
  </rte>`);
  expect((await imported(file)).distanceM).toBeCloseTo(3654, -1);
});

test('separate routes are listed to choose from', async () => {
  const { body } = await importRoute(rider, TWO_ROUTES);
  expect(body.error.details.parts).toMatchObject([
    { name: 'Café run', distanceM: 1112 },
    { distanceM: 2224 },
  ]);
});

test.each([
  [1, 2224],
  ['all', 3336],
])('part %s of separate routes is %i m', async (part, distanceM) => {
  expect((await imported(TWO_ROUTES, { part })).distanceM).toBe(distanceM);
});

test.each([
  ['FIT', fitRecording],
  ['TCX', tcxRecording],
  ['GPX', gpxRecording],
])(
  'a %s recording gives a route, and says when it was ridden',
  async (_, toFile) => {
    const file = toFile(north(0, 10), north(17, 27, 5 * MINUTE_MS));
    expect(await imported(file)).toMatchObject({
      distanceM: 2224,
      riddenAt: new Date(START).toISOString(),
    });
  }
);

const course = await savedRoute(rider, {
  name: 'Café run',
  polyline: encodeLine([...north(0, 10), { lat: 50.01, lng: 8.005 }]),
  steps: [{ manoeuvre: 'right', roadName: null, alongM: 1112 }],
});
const TCX = String((await exportRoute(rider, course.id, 'tcx')).body);

test.each(['fit', 'tcx'])(
  'a %s course off our map keeps its name, its line and its own turns',
  async format => {
    const plan = await imported(
      (await exportRoute(rider, course.id, format)).body
    );
    expect(plan.steps[1]).toMatchObject({ manoeuvre: 'right', alongM: 1112 });
    expect(course).toMatchObject(plan);
  }
);

test.each([
  ['Windows line ends', TCX.replaceAll('\n', '\r\n')],
  ['a byte-order mark and blank lines', `\uFEFF\n\n${TCX}\n\n`],
  ['Latin-1', Buffer.from(TCX.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${TCX}`, 'utf16le')],
  ['a wrong claim to be UTF-16', TCX.replace('UTF-8', 'UTF-16')],
  ['spaces around every value', TCX.replace(/>([^<\n]+)</g, '>\n\t $1 \n<')],
  ['a namespace prefix', TCX.replace(/<(\/?)(?=\w)/g, '<$1tc:')],
])('a TCX file with %s reads the same', async (_, file) => {
  expect(await imported(file)).toEqual(await imported(TCX));
});
