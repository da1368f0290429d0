import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newGroup } from '../../../../dev/testing/groups';
import { kindsPushedTo, textsPushedTo } from '../../../../dev/testing/notices';
import { newRider } from '../../../../dev/testing/riders';
import {
  changeRide,
  inDays,
  joinRide,
  newRide,
  press,
  ridePlan,
  rideSeenBy,
  useUpRides,
} from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

async function riderWithRides(count) {
  const rider = await newRider(server);
  await useUpRides(server, rider, count);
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
  await changeRide(organizer, ride, {
    startsAt: new Date(Date.now() + DAY_MS),
  });
  expect(await kindsPushedTo(server, guest)).toContain('rideChanged');
});

test('a change of title notifies nobody', async () => {
  const { organizer, guest, ride } = await rideWithGuest();
  await changeRide(organizer, ride, { title: 'Café run' });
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
  expect(await textsPushedTo(server, guest, 'rideCancelled')).toHaveLength(1);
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

async function saturdayRide() {
  const [organizer, guest] = [await newRider(server), await newRider(server)];
  const startsAt = '2055-01-09T09:00:00Z';
  const ride = await newRide(organizer, {
    startsAt,
    timeZone: 'Europe/London',
  });
  await joinRide(guest, ride);
  return { organizer, guest, ride };
}

test('a move to another day says when and why, and asks who still comes', async () => {
  const { organizer, guest, ride } = await saturdayRide();
  await changeRide(organizer, ride, {
    startsAt: '2055-01-10T09:00:00Z',
    reason: 'ice',
  });
  expect(await textsPushedTo(server, guest, 'rideChanged')).toEqual([
    expect.stringMatching(
      /^Moved to Sun,? 10 Jan, 09:00: ice\. Still coming\?$/
    ),
  ]);
});

test('a move within the day asks nobody', async () => {
  const { organizer, guest, ride } = await saturdayRide();
  await changeRide(organizer, ride, { startsAt: '2055-01-09T10:00:00Z' });
  expect((await rideSeenBy(guest, ride)).askedAgain).toBe(false);
});

test('a rider is asked again until they answer', async () => {
  const { organizer, guest, ride } = await saturdayRide();
  await changeRide(organizer, ride, { startsAt: '2055-01-10T09:00:00Z' });
  expect((await rideSeenBy(guest, ride)).askedAgain).toBe(true);
  expect((await joinRide(guest, ride)).askedAgain).toBe(false);
});

test('a rider who starts is asked no more', async () => {
  const { organizer, guest, ride } = await saturdayRide();
  await changeRide(organizer, ride, { startsAt: '2055-01-10T09:00:00Z' });
  expect((await press(guest, ride, 'start')).askedAgain).toBe(false);
});

test('a new meeting point is named', async () => {
  const { organizer, guest, ride } = await saturdayRide();
  await changeRide(organizer, ride, { meetLat: 51, meetLabel: 'The mill' });
  expect(await textsPushedTo(server, guest, 'rideChanged')).toEqual([
    expect.stringContaining('Now meets at The mill.'),
  ]);
});

test("a cancellation gives its reason as typed, in the reader's language", async () => {
  const { organizer, guest, ride } = await saturdayRide();
  await guest.api.patch('/me').send({ language: 'de' });
  const reason = 'Eis {{when}} $t(names.ride)!';
  await organizer.api.post(`/rides/${ride.id}/cancel`).send({ reason });
  expect(await textsPushedTo(server, guest, 'rideCancelled')).toEqual([
    `Die Fahrt am Sa., 9. Jan., 09:00 Uhr ist abgesagt: ${reason}`,
  ]);
});

test('a cancelled ride is planned again when given a new date', async () => {
  const { organizer, guest, ride } = await rideWithGuest();
  await press(organizer, ride, 'cancel');
  await changeRide(organizer, ride, { startsAt: inDays(7) });
  expect(await rideSeenBy(guest, ride)).toMatchObject({
    state: 'planned',
    myRsvp: 'going',
    askedAgain: true,
  });
});

test('a cancelled ride does not come back past the limit', async () => {
  const { organizer, ride } = await rideWithGuest();
  await press(organizer, ride, 'cancel');
  await useUpRides(server, organizer, 100);
  await organizer.api
    .patch(`/rides/${ride.id}`)
    .send({ startsAt: inDays(7) })
    .expect(402);
});

async function routeSeenOnARide() {
  const owner = await newRider(server);
  const { routeId } = await newRide(owner, {
    routeId: await privateRouteOf(owner),
  });
  return { viewer: await newRider(server), routeId };
}

test('a private route seen on a ride cannot be put on another', async () => {
  const { viewer, routeId } = await routeSeenOnARide();
  const { body } = await viewer.api.post('/rides').send(ridePlan({ routeId }));
  expect(body.error.code).toBe('route_not_shared');
});

test('a solo ride on such a route cannot be made public', async () => {
  const { viewer, routeId } = await routeSeenOnARide();
  const solo = await newRide(viewer, {
    routeId,
    solo: true,
    visibility: 'private',
  });
  await viewer.api
    .patch(`/rides/${solo.id}`)
    .send({ visibility: 'public' })
    .expect(403);
});
