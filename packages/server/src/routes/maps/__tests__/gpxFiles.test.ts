// These run on a server with no region.

import { randomUUID } from 'node:crypto';
import { decodeLine, LIMITS } from '@softpedal/shared';
import { expect, test } from 'vitest';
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

const A = { lat: -41.3, lng: 174.78, ele: 10 };
const B = { lat: -41.29, lng: 174.78, ele: 60.5 };
const C = { lat: -41.28, lng: 174.78, ele: 110 };
const D = { lat: -41.27, lng: 174.78, ele: 0 };
const CLEAN = gpxOf(gpxTrack([A, B, C]));

const imported = async file =>
  (await importRoute(rider, file).expect(200)).body;
const asRoute = track =>
  track.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte');

test('with no region, the app is told that there is no map', async () => {
  const region = await rider.api.get('/region');
  const plan = await rider.api.post('/routes/plan').send({ waypoints: [A, B] });
  expect([region.body.error.code, plan.body.error.code]).toEqual([
    'no_map',
    'no_map',
  ]);
});

test('a file keeps its own line and heights', async () => {
  const plan = await imported(CLEAN);
  expect([A, B, C]).toMatchObject(decodeLine(plan.polyline));
  expect(plan).toMatchObject({
    elevations: [10, 60.5, 110],
    distanceM: 2224,
    gainM: 100,
  });
});

test.each([
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['a byte-order mark and blank lines', `\uFEFF\n\n${CLEAN}\n\n`],
  [
    'Latin-1 accents',
    Buffer.from(CLEAN.replace('?>', ' encoding="ISO-8859-1"?>'), 'latin1'),
  ],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le').swap16()],
  ['spaces around numbers', CLEAN.replace(/(lat="|<ele>)/g, '$1 \n ')],
  ['decimal commas', CLEAN.replace(/(41|174|60)\./g, '$1,')],
  ['a bare ampersand', CLEAN.replace('<trk>', '<trk><desc>Tea & cake</desc>')],
  ['a namespace prefix', CLEAN.replace(/<(\/?)(?=\w)/g, '<$1g:')],
  [
    'a route beside the track',
    gpxOf(asRoute(gpxTrack([A, C])), gpxTrack([A, B, C])),
  ],
  ['an empty track beside it', gpxOf(gpxTrack([]), gpxTrack([A, B, C]))],
])('a file with %s gives the same result', async (_, file) => {
  expect(await imported(file)).toEqual(await imported(CLEAN));
});

test.each([
  'text/xml',
  'application/octet-stream',
  'application/x-www-form-urlencoded',
])('a file is taken as %s', async type => {
  const { body } = await rider.api
    .post('/routes/import')
    .type(type)
    .send(CLEAN);
  expect(body.distanceM).toBe(2224);
});

test('tracks that follow on are one route', async () => {
  const plan = await imported(gpxOf(gpxTrack([A, B]), gpxTrack([B, C])));
  expect(plan.distanceM).toBe(2224);
});

test.each([undefined, -32_768])(
  'a height of %s is filled in from its neighbours',
  async ele => {
    const plan = await imported(gpxOf(gpxTrack([A, { ...B, ele }, C])));
    expect(plan.elevations).toEqual([10, 60, 110]);
  }
);

test.each([
  ['its track', 'Café run', CLEAN],
  ['a bare ampersand', 'Tea & cake', CLEAN.replace('Café run', 'Tea & cake')],
  [
    'its metadata',
    'Audax',
    CLEAN.replace(
      /<trk>.*?<\/name>/,
      '<metadata><name> Audax </name></metadata><trk>'
    ),
  ],
  [
    'no letters that could not be decoded',
    undefined,
    Buffer.from(CLEAN, 'latin1'),
  ],
])('a route’s name comes from %s', async (_, name, file) => {
  expect((await imported(file)).name).toBe(name);
});

test('a line may cross the date line', async () => {
  const line = [179.995, -179.995].map(lng => ({ lat: 0, lng }));
  expect((await imported(gpxOf(gpxTrack(line)))).distanceM).toBe(1112);
});

test.each([
  ['no bytes', 'gpx_empty', ''],
  ['only waypoints', 'gpx_empty', gpxOf('<wpt lat="1" lon="2"/>')],
  ['one place', 'gpx_empty', gpxOf(gpxTrack([A, A]))],
  ['its end cut off', 'gpx_broken', CLEAN.slice(0, -30)],
  ['another kind of XML', 'gpx_broken', '<kml></kml>'],
  ['a picture', 'gpx_broken', Buffer.from([0xff, 0xd8, 0xff, 0, 16])],
  ['a latitude of 91', 'gpx_broken', gpxOf(gpxTrack([A, { ...B, lat: 91 }]))],
  ['an empty longitude', 'gpx_broken', gpxOf(gpxTrack([A, { ...B, lng: '' }]))],
  [
    'two tracks apart',
    'gpx_separate_routes',
    gpxOf(gpxTrack([A, B]), gpxTrack([C, D])),
  ],
  [
    'three route points and no map',
    'gpx_only_waypoints',
    gpxOf(asRoute(gpxTrack([A, B, C]))),
  ],
  [
    'two loops from one start',
    'gpx_separate_routes',
    gpxOf(gpxTrack([A, B, A]), gpxTrack([A, C, A])),
  ],
  ['over 1,000 km', 'route_too_long', gpxOf(gpxTrack([A, { ...A, lat: -31 }]))],
])('a file with %s is refused as %s', async (_, code, file) => {
  expect((await importRoute(rider, file)).body.error.code).toBe(code);
});

test('a file over 25 MB is refused', async () => {
  const { body } = await importRoute(rider, CLEAN.padEnd(LIMITS.fileBytes + 1));
  expect(body.error.code).toBe('gpx_too_large');
});

test('a file with more points than a JSON body holds can still be saved', async () => {
  const points = Array.from({ length: 150_000 }, (_, index) => ({
    lat: (index / 50_000).toFixed(5),
    lng: (Math.sin(index / 2000) / 100).toFixed(5),
    ele: 1000.5,
  }));
  const plan = await imported(gpxOf(gpxTrack(points)));
  const { body } = await rider.api
    .post('/routes')
    .send({ ...plan, id: randomUUID(), visibility: 'private' })
    .expect(201);
  expect(body).toMatchObject(plan);
});

test('a route’s name stays text in the file and in the file’s name', async () => {
  const { id } = await savedRoute(rider, {
    name: '../Tea & <b>"cake"\u0007\r\nrun',
  });
  const { body, headers } = await exportRoute(rider, id).expect(200);
  expect(String(body)).toContain(
    '<name>../Tea &amp; &lt;b&gt;&quot;cake&quot;   run</name>'
  );
  expect(headers['content-disposition']).toMatch(
    /^attachment; filename="?Tea-b-cake-run\.gpx"?$/
  );
  expect(headers['content-type']).toContain('application/gpx+xml');
});

test('a private route is not exported for a stranger', async () => {
  const { id } = await savedRoute(rider);
  await exportRoute(await newRider(server), id).expect(404);
});
