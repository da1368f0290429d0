import { LIMITS } from '@softpedal/shared';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { newGroup } from '../../../../../dev/testing/groups';
import { pushesTo, waitingFor } from '../../../../../dev/testing/notices';
import { newRider } from '../../../../../dev/testing/riders';
import {
  changeRide,
  declineRide,
  joinRide,
  newRide,
  removeFromRide,
  rideSeenBy,
  ridesListedFor,
  rideUnderway,
} from '../../../../../dev/testing/rides';
import { block, follow } from '../../../../../dev/testing/safety';
import { startTestServer } from '../../../../../dev/testing/servers/testServer';

const server = await startTestServer();

let organizer, guest;
beforeEach(async () => {
  organizer = await newRider(server, 'Ada');
  guest = await newRider(server, 'Ben');
});

const invite = (ride, invitees) =>
  organizer.api.post(`/rides/${ride.id}/invitations`).send(invitees);

test('a private ride is closed to those not invited', async () => {
  const ride = await newRide(organizer, { visibility: 'private' });
  await guest.api.get(`/rides/${ride.id}`).expect(404);
  await guest.api
    .put(`/rides/${ride.id}/rsvp`)
    .send({ rsvp: 'going' })
    .expect(404);
  await guest.api.post(`/rides/${ride.id}/start`).expect(404);
});

async function declineBeforeItCloses(ride) {
  await declineRide(guest, ride);
  await changeRide(organizer, ride, { visibility: 'private' });
}

test('a ride made private closes to a stranger who had declined it', async () => {
  const ride = await newRide(organizer, { visibility: 'public' });
  await declineBeforeItCloses(ride);
  await guest.api.get(`/rides/${ride.id}`).expect(404);
});

test('a ride made private stays open to an invitee who had declined it', async () => {
  const ride = await newRide(organizer, { visibility: 'public' });
  await follow(guest, organizer);
  await invite(ride, { userIds: [guest.id] });
  await declineBeforeItCloses(ride);
  await guest.api.get(`/rides/${ride.id}`).expect(200);
});

test('an invited friend finds the ride under Invited', async () => {
  const ride = await newRide(organizer, { visibility: 'private' });
  await follow(guest, organizer);
  await invite(ride, { userIds: [guest.id] }).expect(200);
  const { body } = await guest.api.get('/rides?scope=invited');
  expect(body.items).toMatchObject([{ id: ride.id, myRsvp: 'invited' }]);
});

test('inviting a group twice notifies each member once', async () => {
  const group = await newGroup(organizer, [guest]);
  const ride = await newRide(organizer);
  await invite(ride, { groupIds: [group.id] }).expect(200);
  await invite(ride, { groupIds: [group.id] }).expect(200);
  const pushes = await pushesTo(server, guest);
  expect(pushes).toMatchObject([{ kind: 'rideInvitation' }]);
});

test("strangers and other people's groups cannot be invited", async () => {
  const ride = await newRide(organizer);
  await invite(ride, { userIds: [guest.id] }).expect(404);
  await invite(ride, { groupIds: [(await newGroup(guest)).id] }).expect(404);
});

test('a removed rider cannot join again, even a public ride', async () => {
  const ride = await newRide(organizer);
  await joinRide(guest, ride);
  await removeFromRide(organizer, ride, guest);
  await guest.api.post(`/rides/${ride.id}/start`).expect(204);
  await guest.api.get(`/rides/${ride.id}`).expect(404);
});

function addCrowd(ride, count) {
  return sql`
    with crowd as (
      insert into users (email)
      select gen_random_uuid() from generate_series(1, ${count})
      returning id
    )
    insert into attendees (ride_id, user_id, rsvp)
    select ${ride.id}, id, 'going' from crowd
  `.execute(server.context.db);
}

test('a ride with 500 riders refuses one more', async () => {
  const ride = await newRide(organizer);
  await addCrowd(ride, LIMITS.attendees - 1);
  const { body } = await guest.api
    .put(`/rides/${ride.id}/rsvp`)
    .send({ rsvp: 'going' });
  expect(body.error.code).toBe('ride_full');
});

test('a ride that is over its limit can still be declined', async () => {
  const ride = await newRide(organizer);
  await joinRide(guest, ride);
  await addCrowd(ride, LIMITS.attendees);
  expect((await declineRide(guest, ride)).myRsvp).toBe('declined');
});

async function declinedInvitation() {
  const ride = await newRide(organizer, { visibility: 'private' });
  await follow(guest, organizer);
  await invite(ride, { userIds: [guest.id] });
  return declineRide(guest, ride);
}

test('a declined invitation stays under Invited', async () => {
  const { id } = await declinedInvitation();
  expect(await ridesListedFor(guest, { scope: 'invited' })).toMatchObject([
    { id, myRsvp: 'declined' },
  ]);
});

test('a rider who declined can be invited again', async () => {
  const ride = await declinedInvitation();
  await invite(ride, { userIds: [guest.id] });
  expect((await rideSeenBy(guest, ride)).myRsvp).toBe('invited');
  expect(await pushesTo(server, guest)).toHaveLength(2);
});

test('a removed rider is told, though the ride is closed to them', async () => {
  const ride = await newRide(organizer);
  await joinRide(guest, ride);
  await removeFromRide(organizer, ride, guest);
  await removeFromRide(organizer, ride, guest);
  expect(await waitingFor(server, guest)).toMatchObject([
    { kind: 'removedFromRide' },
  ]);
});

test('a blocked rider is left out of the attendees', async () => {
  const third = await newRider(server, 'Cal');
  const ride = await rideUnderway(organizer, guest, third);
  await block(third, guest);
  const { body } = await guest.api.get(`/rides/${ride.id}`);
  expect(body.attendees.map(each => each.displayName)).toEqual(['Ada', 'Ben']);
});

test('someone who is not going learns nothing of who is out', async () => {
  const ride = await rideUnderway(organizer);
  const { body } = await guest.api.get(`/rides/${ride.id}`);
  expect(body.attendees).toMatchObject([
    { liveState: 'idle', phase: 'waiting' },
  ]);
});
