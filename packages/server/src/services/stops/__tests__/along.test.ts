import { randomUUID } from 'node:crypto';
import { encodeLine, type Poi } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { loadTinyFeatures } from '../../../../dev/testing/maps/features';
import { newGroup } from '../../../../dev/testing/groups';
import { at } from '../../../../dev/testing/maps/tinyMaps';
import { newRider } from '../../../../dev/testing/riders';
import { newRide, press, uploadSamples } from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { arrivalAfter } from '../outing';

const server = await startTestServer();
const maya = await newRider(server);
const tom = await newRider(server, 'Tom Baker');

await loadTinyFeatures(server.context, map => {
  const cafe = (name: string, east: number, north: number, hours = '') =>
    map.node([east, north], {
      amenity: 'cafe',
      name,
      ...(hours && { opening_hours: hours }),
    });
  map.way(
    [
      [0, 0],
      [20_000, 0],
    ],
    { highway: 'tertiary' }
  );
  cafe('Last Orders', 19_000, 0, '08:00-11:00');
  cafe('Early Bird', 2000, 480, '07:00-16:00');
  cafe('Too Far', 5000, 530, '24/7');
  cafe('Halfway', 10_000, 40, '08:00-11:00');
  cafe('Mystery', 16_000, 300, 'ask at the farm');
  map.node([9000, 0], { amenity: 'drinking_water', name: 'Tap' });
});

const everyKm = Array.from({ length: 21 }, (_, km) => at(km * 1000, 0));
const polyline = encodeLine(everyKm);
const route = await savedRoute(maya, { polyline });

async function along(fields = {}): Promise<Poi[]> {
  const request = {
    polyline,
    startsAt: '2027-01-09T10:00:00+01:00',
    ...fields,
  };
  return (await maya.api.post('/pois/along').send(request).expect(200)).body
    .items;
}

async function list(query: object): Promise<Poi[]> {
  return (await maya.api.get('/pois').query(query).expect(200)).body.items;
}

const named = (stops: Poi[], name: string) =>
  stops.find(stop => stop.name === name)!;
const names = (stops: Poi[]) => stops.map(stop => stop.name);
const windowOf = ({ opening: { at, latestAt, timeZone } }: Poi) =>
  [at, latestAt].map(moment =>
    new Date(Date.parse(moment) + 30_000).toLocaleTimeString('en-GB', {
      timeZone,
      timeStyle: 'short',
    })
  );

test('stops within 500 m of a route are listed in riding order', async () => {
  expect(names(await list({ routeId: route.id }))).toEqual([
    'Early Bird',
    'Tap',
    'Halfway',
    'Mystery',
    'Last Orders',
  ]);
});

test('a stop has its km mark and its distance off the route', async () => {
  const stop = named(await list({ routeId: route.id }), 'Early Bird');
  expect(stop.alongM).toBeCloseTo(2000, -1);
  expect(stop.offRouteM).toBeCloseTo(480, -1);
});

test('a category narrows the list', async () => {
  expect(names(await along({ category: 'water' }))).toEqual(['Tap']);
});

test('arriving at 11:10 at a café that closes at 11:00 is warned of', async () => {
  const stop = named(
    await along({ startsAt: '2027-01-09T10:40:00+01:00' }),
    'Halfway'
  );
  expect(windowOf(stop)).toEqual(['11:10', '11:10']);
  expect(stop.opening.state).toBe('closed');
  expect(stop.recommendation).toBeUndefined();
});

test('only the climb before a stop widens its window', async () => {
  const elevations = everyKm.map((_, km) => km * 20);
  expect(windowOf(named(await along({ elevations }), 'Halfway'))).toEqual([
    '10:30',
    '10:50',
  ]);
});

test('a ride gives the route, the start and the pace, but not the clocks', async () => {
  const group = await newGroup(maya);
  const paceBands = [{ name: 'Fast', minKmh: 28, maxKmh: 32 }];
  await maya.api.patch(`/groups/${group.id}`).send({ paceBands }).expect(200);
  const ride = await newRide(maya, {
    routeId: route.id,
    groupId: group.id,
    paceBand: 'Fast',
    startsAt: `${new Date().getFullYear() + 1}-01-09T10:00:00+01:00`,
    timeZone: 'Pacific/Auckland',
  });
  const stop = named(await list({ rideId: ride.id }), 'Halfway');
  expect(windowOf(stop)).toEqual(['10:20', '10:20']);
  expect(stop.opening.state).toBe('open');
});

test('a ride with no route lists stops near its meeting point', async () => {
  const { lat, lng } = at(16_000, 0);
  const ride = await newRide(maya, { meetLat: lat, meetLng: lng });
  expect(names(await list({ rideId: ride.id }))[0]).toBe('Mystery');
});

test('hours that cannot be read are unknown', async () => {
  expect(named(await along(), 'Mystery').opening.state).toBe('unknown');
});

test('the best stop says why it is', async () => {
  expect(named(await along(), 'Halfway').recommendation).toEqual({
    rank: 1,
    reasons: ['openOnArrival', 'shortDetour', 'nearMiddle'],
  });
});

test('a café that is about to close is not recommended', async () => {
  const stop = named(await along(), 'Last Orders');
  expect(stop.opening.state).toBe('open');
  expect(stop.recommendation).toBeUndefined();
});

test("other riders' saves are a reason, and my own is not", async () => {
  const mystery = async () => named(await along(), 'Mystery');
  const path = `/pois/${(await mystery()).id}/saved`;
  await maya.api.put(path).expect(200);
  expect((await mystery()).recommendation).toBeUndefined();
  await tom.api.put(path).expect(200);
  expect((await mystery()).recommendation?.reasons).toEqual(['savedByRiders']);
});

test("a private route's stops are hidden from others", async () => {
  const { id } = await savedRoute(maya, { polyline });
  await tom.api.get('/pois').query({ routeId: id }).expect(404);
});

test("a private ride's stops are hidden like those of no ride", async () => {
  const ride = await newRide(maya, { visibility: 'private' });
  const ask = (rideId: string) =>
    tom.api.get('/pois').query({ rideId }).expect(404);
  expect((await ask(ride.id)).body).toEqual((await ask(randomUUID())).body);
});

test.each([
  ['one point', { polyline: encodeLine([at(0, 0)]) }, 'invalid_input'],
  ['too few heights', { polyline, elevations: [1] }, 'invalid_input'],
  [
    'a point off the globe',
    { polyline: encodeLine([at(0, 0), { lat: 95, lng: 0 }]) },
    'invalid_input',
  ],
  [
    'over 1,000 km',
    { polyline: encodeLine([at(0, 0), at(0, 1_001_000)]) },
    'route_too_long',
  ],
])('a line with %s is refused', async (_, request, code) => {
  const { body } = await maya.api.post('/pois/along').send(request);
  expect(body.error.code).toBe(code);
});

test('from 09:00 at 24 km/h, km 48 after 600 m of climb is 11:00 to 12:00', () => {
  const outing = { startsAt: new Date('2027-01-09T09:00Z'), speedKmh: 24 };
  expect(arrivalAfter(outing, { distanceM: 48_000, gainM: 600 })).toEqual({
    earliest: new Date('2027-01-09T11:00Z'),
    latest: new Date('2027-01-09T12:00Z'),
  });
});

test('a planned stop adds 30 minutes to those after it alone', async () => {
  const { id: poiId, alongM } = named(await along(), 'Early Bird');
  const stops = await along({ plannedStops: [{ poiId, alongM }] });
  expect(windowOf(named(stops, 'Early Bird'))[0]).toBe('10:06');
  expect(windowOf(named(stops, 'Halfway'))[0]).toBe('11:00');
});

test('a rider who is out arrives by the pace ridden so far', async () => {
  const ride = await newRide(maya, { routeId: route.id });
  const startedAt = Date.now() - 8 * 60_000;
  await press(maya, ride, 'start', new Date(startedAt));
  const fourKmAt30 = Array.from({ length: 97 }, (_, index) => ({
    ...at((index * 4000) / 96, 0),
    t: startedAt + index * 5000,
    speedKmh: 30,
  }));
  await uploadSamples(maya, ride, fourKmAt30);
  const { opening } = named(await list({ rideId: ride.id }), 'Halfway');
  expect((Date.parse(opening.at) - Date.now()) / 60_000).toBeCloseTo(12, 0);
});

const outAndBack = encodeLine([at(0, 0), at(20_000, 0), at(0, 0)]);

test('a stop that is passed twice is on the pass where it was planned', async () => {
  const { id: poiId } = named(await along(), 'Early Bird');
  const stops = await along({
    polyline: outAndBack,
    plannedStops: [{ poiId, alongM: 38_000 }],
  });
  expect(stops.at(-1)).toMatchObject({
    id: poiId,
    alongM: 38_000,
    planned: true,
  });
});

test('so it is on a route of release 1.0, which has only its waypoints', async () => {
  const { id: poiId, lat, lng } = named(await along(), 'Early Bird');
  const { id } = await savedRoute(maya, { polyline: outAndBack });
  const waypoints = [at(0, 0), at(20_000, 0), { lat, lng, poiId }, at(0, 0)];
  await server.context.db
    .updateTable('routes')
    .set({ waypoints: JSON.stringify(waypoints) })
    .where('id', '=', id)
    .execute();
  expect(named(await list({ routeId: id }), 'Early Bird')).toMatchObject({
    alongM: expect.closeTo(38_000, -2),
    planned: true,
  });
});

test('an imported line takes a stop and keeps its shape', async () => {
  const stopIds = [named(await along(), 'Mystery').id];
  const saved = await savedRoute(maya, { polyline, stopIds });
  const stops = await list({ routeId: saved.id });
  expect(saved.polyline).toBe(polyline);
  expect(names(stops.filter(stop => stop.planned))).toEqual(['Mystery']);
});

test('an imported line refuses a stop that it does not pass', async () => {
  const stopIds = [named(await list(at(0, 0)), 'Too Far').id];
  await maya.api
    .patch(`/routes/${route.id}`)
    .send({ polyline, stopIds })
    .expect(400);
});
