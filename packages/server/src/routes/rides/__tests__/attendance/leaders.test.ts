import { beforeEach, describe, expect, test } from 'vitest';
import { newChatClub } from '../../../../../dev/testing/chat';
import { leaveGroup, removeMember } from '../../../../../dev/testing/groups';
import { textsPushedTo } from '../../../../../dev/testing/notices';
import { newRider } from '../../../../../dev/testing/riders';
import {
  changeAttendee,
  declineRide,
  inDays,
  inviteToRide,
  joinRide,
  newRide,
  press,
  ridePlan,
  rideSeenBy,
  useUpRides,
} from '../../../../../dev/testing/rides';
import { block } from '../../../../../dev/testing/safety';
import { startTestServer } from '../../../../../dev/testing/servers/testServer';

const server = await startTestServer();

// Ana is the group's owner.
let ana, ben, cat, group;
beforeEach(async () => {
  ({ ana, ben, cat, group } = await newChatClub(server));
});

const clubRide = (organizer, fields = {}) =>
  newRide(organizer, { visibility: 'group', groupId: group.id, ...fields });
const askForRole = (caller, ride, rider, role) =>
  caller.api.patch(`/rides/${ride.id}/attendees/${rider.id}`).send({ role });

test('an organizer who names another leader is not going', async () => {
  expect(await clubRide(ben, { leaderId: cat.id })).toMatchObject({
    myRsvp: null,
    leaders: [{ userId: cat.id, role: 'leader' }],
  });
});

test('a rider who is given a role is told once', async () => {
  const ride = await clubRide(ben);
  await changeAttendee(ben, ride, cat, { role: 'backMarker' });
  await changeAttendee(ben, ride, cat, { role: 'backMarker' });
  expect(await textsPushedTo(server, cat, 'roleGiven')).toEqual([
    expect.stringContaining('Ben made you the back marker'),
  ]);
});

test.each([
  ['leader', 200],
  ['backMarker', 403],
])('an edit by the %s gets %i', async (role, status) => {
  const ride = await clubRide(ben);
  await changeAttendee(ben, ride, cat, { role });
  await cat.api
    .patch(`/rides/${ride.id}`)
    .send({ notes: 'Mudguards' })
    .expect(status);
});

test("an admin can delete a member's ride, though blocked by them", async () => {
  const ride = await clubRide(ben);
  await block(ben, ana);
  await ana.api.delete(`/rides/${ride.id}`).expect(204);
});

test("an admin has no say in a member's private ride", async () => {
  const ride = await clubRide(ben, { visibility: 'private' });
  await inviteToRide(ben, ride, ana);
  await ana.api.post(`/rides/${ride.id}/cancel`).expect(403);
});

test("an admin cannot close a member's ride to themselves", async () => {
  const { id } = await clubRide(ben);
  await ana.api
    .patch(`/rides/${id}`)
    .send({ visibility: 'private' })
    .expect(403);
});

test('of two members who volunteer at once, one leads', async () => {
  const ride = await clubRide(ana, { leaderId: null });
  const answers = await Promise.all(
    [ben, cat].map(member => askForRole(member, ride, member, 'leader'))
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
});

test('a stranger cannot volunteer for a public ride', async () => {
  const stranger = await newRider(server);
  const ride = await clubRide(ana, { leaderId: null, visibility: 'public' });
  await askForRole(stranger, ride, stranger, 'leader').expect(403);
});

test('a stranger who is not on the ride cannot be named its leader', async () => {
  await askForRole(
    ana,
    await clubRide(ana),
    await newRider(server),
    'leader'
  ).expect(404);
});

test('a rider who has declined cannot be named its leader', async () => {
  const ride = await declineRide(ben, await clubRide(ana));
  await askForRole(ana, ride, ben, 'leader').expect(409);
});

test('a ride whose leader declines needs one', async () => {
  expect((await declineRide(ben, await clubRide(ben))).needsLeader).toBe(true);
});

test('the organizer is told once that a leader has declined', async () => {
  const ride = await clubRide(ana, { leaderId: ben.id });
  await declineRide(ben, ride);
  await declineRide(ben, ride);
  expect(await textsPushedTo(server, ana, 'leaderLeft')).toEqual([
    expect.stringContaining('Ben is no longer leading'),
  ]);
});

test('a leader who confirms that they are going has not left', async () => {
  await joinRide(ben, await clubRide(ana, { leaderId: ben.id }));
  expect(await textsPushedTo(server, ana, 'leaderLeft')).toEqual([]);
});

test('naming a leader who tried the ride early does not finish it', async () => {
  const ride = await clubRide(ana, { startsAt: inDays(3) });
  for (const button of ['start', 'finish']) await press(ben, ride, button);
  const { state } = await changeAttendee(ana, ride, ben, { role: 'leader' });
  expect(state).toBe('planned');
});

test("a removed member no longer leads the group's public ride", async () => {
  const ride = await clubRide(ana, { leaderId: ben.id, visibility: 'public' });
  await removeMember(ana, group, ben);
  await ben.api.post(`/rides/${ride.id}/cancel`).expect(403);
});

describe.each([
  ['leaves the group', () => leaveGroup(ben, group)],
  ['deletes their account', () => ben.api.delete('/me').expect(204)],
])('when an organizer %s', (_, leave) => {
  test('the owner takes over and stays declined', async () => {
    const ride = await declineRide(ana, await clubRide(ben));
    await leave();
    expect(await rideSeenBy(ana, ride)).toMatchObject({
      organizerId: ana.id,
      myRsvp: 'declined',
    });
  });

  test('the group keeps its public ride', async () => {
    const ride = await clubRide(ben, { visibility: 'public' });
    await leave();
    expect(await rideSeenBy(ana, ride)).toMatchObject({
      organizerId: ana.id,
      groupId: group.id,
    });
  });

  test('the heir is told once of a whole series', async () => {
    await clubRide(ben, { repeat: { everyWeeks: 1 } });
    await leave();
    expect(await textsPushedTo(server, ana, 'rideHandedOver')).toHaveLength(1);
  });

  test('a leader takes over before the owner', async () => {
    const ride = await clubRide(ben, { leaderId: cat.id });
    await leave();
    expect((await rideSeenBy(cat, ride)).organizerId).toBe(cat.id);
  });

  test("the ride uses none of the heir's allowance", async () => {
    await useUpRides(server, ana, 99);
    await clubRide(ben);
    await leave();
    await ana.api.post('/rides').send(ridePlan()).expect(201);
  });
});
