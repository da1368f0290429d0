import { beforeEach, describe, expect, test } from 'vitest';
import { newChatClub } from '../../../../../dev/testing/chat';
import { joinGroup, leaveGroup } from '../../../../../dev/testing/groups';
import { textsPushedTo } from '../../../../../dev/testing/notices';
import {
  changeAttendee,
  changeRide,
  declineRide,
  joinRide,
  lineSamples,
  newRide,
  press,
  rideSeenBy,
  uploadSamples,
} from '../../../../../dev/testing/rides';
import { startTestServer } from '../../../../../dev/testing/servers/testServer';

const server = await startTestServer();

// Ana is the group's owner.
let ana, ben, cat, group;
beforeEach(async () => {
  ({ ana, ben, cat, group } = await newChatClub(server));
});

const clubRide = (organizer, fields = {}) =>
  newRide(organizer, { visibility: 'group', groupId: group.id, ...fields });
const rsvpOf = async (rider, ride) => (await rideSeenBy(rider, ride)).myRsvp;

test('two at once for the last place: one is going and one waits', async () => {
  const ride = await clubRide(ana, { maxRiders: 2 });
  const seen = await Promise.all([joinRide(ben, ride), joinRide(cat, ride)]);
  expect(seen.map(({ myRsvp }) => myRsvp).sort()).toEqual([
    'going',
    'waitlisted',
  ]);
});

test('rejoining the group does not pass the limit', async () => {
  const ride = await press(ben, await clubRide(ana, { maxRiders: 2 }), 'start');
  await leaveGroup(ben, group);
  await joinRide(cat, ride);
  await joinGroup(ben, group);
  expect((await rideSeenBy(ben, ride)).goingCount).toBe(2);
});

describe('on a full ride for which Ben and then Cat wait', () => {
  let ride;
  beforeEach(async () => {
    ride = await clubRide(ana, { maxRiders: 1 });
    for (const rider of [ben, cat]) await joinRide(rider, ride);
  });

  test('answering again keeps the place in the queue', async () => {
    expect((await joinRide(ben, ride)).myWaitingPosition).toBe(1);
  });

  test('a freed place goes to the first, who is told', async () => {
    await declineRide(ana, ride);
    expect([await rsvpOf(ben, ride), await rsvpOf(cat, ride)]).toEqual([
      'going',
      'waitlisted',
    ]);
    expect(await textsPushedTo(server, ben, 'placeGiven')).toHaveLength(1);
  });

  test('lifting the limit lets both in', async () => {
    expect((await changeRide(ana, ride, { maxRiders: null })).goingCount).toBe(
      3
    );
  });

  test('a leader can let one more in', async () => {
    await changeAttendee(ana, ride, cat, { rsvp: 'going' });
    expect(await rsvpOf(cat, ride)).toBe('going');
  });

  test('a rider cannot let themselves in', async () => {
    await cat.api
      .patch(`/rides/${ride.id}/attendees/${cat.id}`)
      .send({ rsvp: 'going' })
      .expect(403);
  });
});

describe('Start on a full ride', () => {
  let ride;
  beforeEach(async () => {
    ride = await press(ben, await clubRide(ana, { maxRiders: 1 }), 'start');
  });

  test('wins no place', () => {
    expect(ride).toMatchObject({ myRsvp: 'waitlisted', state: 'planned' });
  });

  test('records all the same', async () => {
    await uploadSamples(ben, ride, lineSamples());
    expect((await press(ben, ride, 'finish')).myDistanceM).toBe(400);
  });

  test('asks the leaders once', async () => {
    await press(ben, ride, 'start');
    expect(await textsPushedTo(server, ana, 'placeRequested')).toHaveLength(1);
  });
});
