import { encodeLine } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import { allPushes } from '../../../../dev/testing/notices';
import { newRider } from '../../../../dev/testing/riders';
import {
  joinRide,
  newRide,
  press,
  rideSeenBy,
} from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const NEW_LINE = encodeLine([
  { lat: 51, lng: 9 },
  { lat: 51.2, lng: 9 },
]);

let owner, other, route;
beforeEach(async () => {
  owner = await newRider(server);
  other = await newRider(server);
  route = await savedRoute(owner, { visibility: 'public' });
});

const edit = changes =>
  owner.api.patch(`/routes/${route.id}`).send(changes).expect(200);
const rideBy = organizer => newRide(organizer, { routeId: route.id });
const toldOf = async ride =>
  (await allPushes(server)).filter(push => push.link.includes(ride.id));

async function routeSeenOn(ride) {
  const { routeId } = (await other.api.get(`/rides/${ride.id}`)).body;
  return (await other.api.get(`/routes/${routeId}`).expect(200)).body;
}

test('whoever can see a ride can see its private route', async () => {
  await edit({ visibility: 'private' });
  expect((await routeSeenOn(await rideBy(owner))).id).toBe(route.id);
});

test('a deleted route leaves the library but stays for its ride', async () => {
  const ride = await rideBy(other);
  await owner.api.delete(`/routes/${route.id}`).expect(204);
  expect((await owner.api.get('/routes')).body.items).toEqual([]);
  expect(await routeSeenOn(ride)).toEqual({
    ...route,
    deleted: true,
    onMyRides: true,
  });
});

test('the owner’s planned ride follows a new line', async () => {
  const ride = await rideBy(owner);
  await edit({ polyline: NEW_LINE });
  expect((await routeSeenOn(ride)).polyline).toBe(NEW_LINE);
});

test('the other attendees are told of a new line', async () => {
  const ride = await rideBy(owner);
  await joinRide(other, ride);
  await edit({ polyline: NEW_LINE });
  expect(await toldOf(ride)).toMatchObject([
    { userId: other.id, kind: 'rideChanged' },
  ]);
});

test('nobody is told when the line stays the same', async () => {
  const ride = await rideBy(owner);
  await joinRide(other, ride);
  await edit({ ...route, name: 'Renamed' });
  expect(await toldOf(ride)).toEqual([]);
});

test('a ride that has started keeps its line', async () => {
  const ride = await rideBy(owner);
  await press(owner, ride, 'start');
  await edit({ polyline: NEW_LINE });
  expect((await routeSeenOn(ride)).polyline).toBe(route.polyline);
});

test('someone else’s ride keeps the route as it was', async () => {
  const ride = await rideBy(other);
  await edit({ name: 'From my door', polyline: NEW_LINE });
  const { name, polyline, steps } = route;
  expect(await routeSeenOn(ride)).toMatchObject({ name, polyline, steps });
});

test('a route made private is not reached through a stranger’s ride', async () => {
  await rideBy(other);
  await edit({ visibility: 'private' });
  await other.api.get(`/routes/${route.id}`).expect(404);
});

test('the copy that a ride keeps is not in the owner’s library', async () => {
  await rideBy(other);
  await edit({ polyline: NEW_LINE });
  expect((await owner.api.get('/routes')).body.items).toHaveLength(1);
});

test('a ride that met at the start meets at the new start', async () => {
  const ride = await newRide(owner, {
    routeId: route.id,
    meetLat: 50,
    meetLng: 8,
  });
  await edit({ polyline: NEW_LINE });
  expect(await rideSeenBy(owner, ride)).toMatchObject({
    meetLat: 51,
    meetLng: 9,
  });
});

test('a ride that met elsewhere keeps its meeting point', async () => {
  const ride = await rideBy(owner);
  await edit({ polyline: NEW_LINE });
  expect((await rideSeenBy(owner, ride)).meetLat).toBe(ride.meetLat);
});
