import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newGroup } from '../../../../dev/testing/groups';
import { kindsPushedTo } from '../../../../dev/testing/notices';
import { newRider } from '../../../../dev/testing/riders';
import {
  joinRide,
  newRide,
  press,
  ridePlan,
} from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();

async function riderWithRides(count) {
  const rider = await newRider(server);
  const rows = Array.from({ length: count }, () => ({
    ...ridePlan({ visibility: 'private' }),
    organizerId: rider.id,
  }));
  await server.context.db.insertInto('rides').values(rows).execute();
  return rider;
}

const privateRouteOf = async owner => (await savedRoute(owner)).id;

function setBands(group, bands) {
  return server.context.db
    .updateTable('groups')
    .set({ paceBands: JSON.stringify(bands) })
    .where('id', '=', group.id)
    .execute();
}

async function rideWithGuest() {
  const [organizer, guest] = [await newRider(server), await newRider(server)];
  const ride = await newRide(organizer);
  await joinRide(guest, ride);
  return { organizer, guest, ride };
}

test('a new ride is planned, with its organizer going', async () => {
  const rider = await newRider(server);
  expect(await newRide(rider)).toMatchObject({
    state: 'planned',
    attendees: [{ userId: rider.id, rsvp: 'going', liveState: 'idle' }],
  });
});

test('saving the same ride twice at once makes one ride', async () => {
  const rider = await newRider(server);
  const id = randomUUID();
  await Promise.all([newRide(rider, { id }), newRide(rider, { id })]);
  expect((await rider.api.get('/rides')).body.items).toHaveLength(1);
});

test("the id of someone else's ride is refused", async () => {
  const { guest, ride } = await rideWithGuest();
  await guest.api
    .post('/rides')
    .send(ridePlan({ id: ride.id }))
    .expect(409);
});

test("a ride cannot use someone else's private route", async () => {
  const routeId = await privateRouteOf(await newRider(server));
  const rider = await newRider(server);
  await rider.api.post('/rides').send(ridePlan({ routeId })).expect(404);
});

test('only a member plans a ride for a group', async () => {
  const group = await newGroup(await newRider(server));
  const outsider = await newRider(server);
  await outsider.api
    .post('/rides')
    .send(ridePlan({ visibility: 'group', groupId: group.id }))
    .expect(404);
});

test('a ride is estimated at its band, even after the group drops it', async () => {
  const rider = await newRider(server);
  const group = await newGroup(rider);
  await setBands(group, [{ name: 'Brisk', minKmh: 24, maxKmh: 28 }]);
  const fields = {
    groupId: group.id,
    paceBand: 'Brisk',
    routeId: await privateRouteOf(rider),
  };
  const ride = await newRide(rider, fields);
  await setBands(group, []);
  const { body } = await rider.api
    .patch(`/rides/${ride.id}`)
    .send(fields)
    .expect(200);
  const { distanceM, estSeconds } = body.route;
  expect((distanceM / estSeconds) * 3.6).toBeCloseTo(26, 1);
});

test('a route counts each of its riders once', async () => {
  const [first, second] = [await newRider(server), await newRider(server)];
  const routeId = await privateRouteOf(first);
  for (const rider of [first, first, second]) {
    await press(rider, await newRide(first, { routeId }), 'start');
  }
  const route = await server.context.db
    .selectFrom('routes')
    .select('riderCount')
    .where('id', '=', routeId)
    .executeTakeFirst();
  expect(route.riderCount).toBe(2);
});

test('a change of time notifies the attendees', async () => {
  const { organizer, guest, ride } = await rideWithGuest();
  await organizer.api
    .patch(`/rides/${ride.id}`)
    .send({ startsAt: new Date(Date.now() + DAY_MS) })
    .expect(200);
  expect(await kindsPushedTo(server, guest)).toContain('rideChanged');
});

test('a change of title notifies nobody', async () => {
  const { organizer, guest, ride } = await rideWithGuest();
  await organizer.api
    .patch(`/rides/${ride.id}`)
    .send({ title: 'Café run' })
    .expect(200);
  expect(await kindsPushedTo(server, guest)).not.toContain('rideChanged');
});

test('a plain attendee cannot edit, cancel or delete a ride', async () => {
  const { guest, ride } = await rideWithGuest();
  await guest.api
    .patch(`/rides/${ride.id}`)
    .send({ title: 'Mine' })
    .expect(403);
  await guest.api.post(`/rides/${ride.id}/cancel`).expect(403);
  await guest.api.delete(`/rides/${ride.id}`).expect(403);
});

test('cancelling twice notifies the attendees once', async () => {
  const { organizer, guest, ride } = await rideWithGuest();
  await press(organizer, ride, 'cancel');
  await press(organizer, ride, 'cancel');
  expect(
    (await kindsPushedTo(server, guest)).filter(
      kind => kind === 'rideCancelled'
    )
  ).toHaveLength(1);
});

test('a deleted ride is gone for those who had not started', async () => {
  const { organizer, guest, ride } = await rideWithGuest();
  await organizer.api.delete(`/rides/${ride.id}`).expect(204);
  for (const rider of [organizer, guest, await newRider(server)]) {
    await rider.api.get(`/rides/${ride.id}`).expect(404);
  }
});

test('two saves at once at 99 rides give 100', async () => {
  const rider = await riderWithRides(99);
  const save = () => rider.api.post('/rides').send(ridePlan());
  const answers = await Promise.all([save(), save()]);
  expect(answers.map(answer => answer.status).sort()).toEqual([201, 402]);
});

test('a solo ride past the limit is kept, and its Save meets the limit', async () => {
  const rider = await riderWithRides(100);
  const ride = await newRide(rider, { solo: true });
  expect(ride.saved).toBe(false);
  await rider.api.post(`/rides/${ride.id}/save`).expect(402);
});

test('cancelling a ride makes room to save a solo one', async () => {
  const rider = await riderWithRides(99);
  const planned = await newRide(rider);
  const solo = await newRide(rider, { solo: true });
  await press(rider, planned, 'cancel');
  const { body } = await rider.api.post(`/rides/${solo.id}/save`).expect(200);
  expect(body.saved).toBe(true);
});

test("others never get a solo ride's meeting point", async () => {
  const ride = await newRide(await newRider(server), { solo: true });
  const other = await newRider(server);
  const { body } = await other.api.get(`/rides/${ride.id}`);
  expect(body).toMatchObject({ meetLat: null, meetLng: null, meetLabel: '' });
});
