import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { loadTinyFeatures } from '../../../../dev/testing/maps/features';
import { at } from '../../../../dev/testing/maps/tinyMaps';
import { newRider, type TestRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { stopsByIds } from '../stops';

const server = await startTestServer();
const { api } = await newRider(server);

await loadTinyFeatures(server.context, map => {
  map.way(
    [
      [0, 0],
      [900, 0],
    ],
    { highway: 'tertiary' }
  );
  map.node([0, 1000], { amenity: 'cafe', name: 'North' });
  map.node([800, 10], {
    amenity: 'cafe',
    name: 'East',
    opening_hours: 'Sa 09:00-16:00',
  });
});
const [east, north] = (await api.get('/pois').query(at(0, 0))).body.items;

async function savedBy(rider: TestRider) {
  return (await rider.api.get('/pois?saved=true').expect(200)).body.items;
}

test('stops near a point are sorted by metres, not degrees', () => {
  expect([east.name, north.name]).toEqual(['East', 'North']);
});

test('a list needs a route, a point or the saved stops', async () => {
  await api.get('/pois?lat=50').expect(400);
});

test("a stop's page has the hours from the day of the visit", async () => {
  const { body } = await api
    .get(`/pois/${east.id}`)
    .query({ at: '2027-01-08T23:30:00Z' })
    .expect(200);
  expect(body.week[0]).toEqual({
    date: '2027-01-09',
    spans: [{ fromMinute: 540, toMinute: 960, isCertain: true }],
  });
});

test('saving twice saves once', async () => {
  const rider = await newRider(server);
  await rider.api.put(`/pois/${east.id}/saved`).expect(200);
  await rider.api.put(`/pois/${east.id}/saved`).expect(200);
  expect(await savedBy(rider)).toMatchObject([
    { id: east.id, savedBy: rider.id, savedCount: 1 },
  ]);
});

test("removing my save leaves another rider's", async () => {
  const maya = await newRider(server);
  const tom = await newRider(server);
  await maya.api.put(`/pois/${north.id}/saved`).expect(200);
  await tom.api.put(`/pois/${north.id}/saved`).expect(200);
  await maya.api.delete(`/pois/${north.id}/saved`).expect(204);
  expect(await savedBy(maya)).toEqual([]);
  expect(await savedBy(tom)).toHaveLength(1);
});

test('an unknown stop can be neither read nor saved', async () => {
  await api.get(`/pois/${randomUUID()}`).expect(404);
  await api.put(`/pois/${randomUUID()}/saved`).expect(404);
});

test('stops fetched by id keep their order and skip the unknown', async () => {
  const stops = await stopsByIds(server.context, [
    north.id,
    randomUUID(),
    east.id,
  ]);
  expect(stops.map(stop => stop.name)).toEqual(['North', 'East']);
});
