import { MINUTE_MS, mustStartToSee, onlyWatching } from '@softpedal/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { newGroup } from '../../../../../dev/testing/groups';
import { kindsPushedTo, pushesTo } from '../../../../../dev/testing/notices';
import { newRider } from '../../../../../dev/testing/riders';
import {
  changeRide,
  inDays,
  inviteToRide,
  joinRide,
  lineSamples,
  newRide,
  press,
  removeFromRide,
  rideSeenBy,
  uploadSamples,
} from '../../../../../dev/testing/rides';
import { block, follow, raiseSos } from '../../../../../dev/testing/safety';
import { connect } from '../../../../../dev/testing/sockets';
import { startTestServer } from '../../../../../dev/testing/servers/testServer';
import { skipTimeForTest } from '../../../../../dev/testing/time';
import { sendRideReminders } from '../../../../services/notifications/reminders';
import { admitGuest } from '../../../../services/rides/attendance/invitations';

const server = await startTestServer();

let ada, ben;
beforeEach(async () => {
  ada = await newRider(server, 'Ada');
  ben = await newRider(server, 'Ben');
});

const inMinutes = minutes => new Date(Date.now() + minutes * MINUTE_MS);

describe('a stranger who is going and stays behind', () => {
  async function rideThatLeft(minutesAgo) {
    const ride = await newRide(ada, { startsAt: inMinutes(-minutesAgo) });
    await press(ada, ride, 'start');
    await uploadSamples(ada, ride, lineSamples());
    return joinRide(ben, ride);
  }

  async function seesAda({ id }) {
    const { body } = await ben.api.get(`/rides/${id}/live`).expect(200);
    return body.riders.some(({ userId, lat }) => userId === ada.id && lat);
  }

  test('sees nobody from half an hour after the start', async () => {
    const ride = await rideThatLeft(31);
    expect(await seesAda(ride)).toBe(false);
    expect(mustStartToSee(ride, ben.id, Date.now())).toBe(true);
  });

  test('loses the markers on an open socket when the half hour ends', async () => {
    await rideThatLeft(28);
    const watching = await connect(server, ben);
    await watching.waitForRider(ada, ({ lat }) => lat !== undefined);
    skipTimeForTest(server, 2 * MINUTE_MS);
    const view = await watching.waitForRider(ada, ({ lat }) => !lat);
    expect(view.status).toBe('notSharing');
  });

  test.each([
    ['they start', ride => press(ben, ride, 'start')],
    ['they are her friend', () => follow(ben, ada)],
    ['they share a group', () => newGroup(ada, [ben])],
    ['she is in SOS', ride => raiseSos(ada, ride.id)],
  ])('sees a rider once %s', async (_, change) => {
    const ride = await rideThatLeft(31);
    await change(ride);
    expect(await seesAda(ride)).toBe(true);
  });

  test('is announced to those who are out', async () => {
    await rideThatLeft(5);
    expect(await kindsPushedTo(server, ada)).toEqual(['strangerJoined']);
  });

  test('is listed as only watching', async () => {
    const ride = await rideSeenBy(ada, await rideThatLeft(5));
    expect(onlyWatching(ride, ada.id, Date.now())).toMatchObject([
      { userId: ben.id },
    ]);
  });
});

test('a public ride shows a stranger neither its invitees nor its private group', async () => {
  const member = await newRider(server);
  const ride = await newRide(ada, {
    groupId: (await newGroup(ada, [member])).id,
  });
  await inviteToRide(ada, ride, member);
  expect(await joinRide(ben, ride)).toMatchObject({
    groupId: null,
    groupName: null,
    attendees: [{ userId: ada.id }, { userId: ben.id }],
  });
});

test('a guest who was removed is not admitted again', async () => {
  const ride = await newRide(ada, { visibility: 'private' });
  await joinRide(ben, await admitGuest(server.context, ben.id, ride.id));
  await removeFromRide(ada, ride, ben);
  await expect(admitGuest(server.context, ben.id, ride.id)).rejects.toThrow(
    'no such ride'
  );
});

describe.each([
  ['the organizer blocks a rider', () => block(ada, ben)],
  ['a rider blocks the organizer', () => block(ben, ada)],
])('when %s', (_, fallOut) => {
  async function invitedTo(visibility) {
    const ride = await newRide(ada, { visibility });
    await follow(ben, ada);
    await inviteToRide(ada, ride, ben);
    return ride;
  }

  test('an invitation is withdrawn', async () => {
    const { id } = await invitedTo('public');
    await fallOut();
    await ben.api.put(`/rides/${id}/rsvp`).send({ rsvp: 'going' }).expect(404);
  });

  test('a place on a private ride is withdrawn', async () => {
    const { id } = await joinRide(ben, await invitedTo('private'));
    await fallOut();
    await ben.api.get(`/rides/${id}`).expect(404);
  });

  test('the organizer still sees the name on a public ride', async () => {
    const ride = await joinRide(ben, await newRide(ada));
    await fallOut();
    expect((await rideSeenBy(ada, ride)).attendees).toHaveLength(2);
  });

  test('the rider hears of no change', async () => {
    const ride = await joinRide(
      ben,
      await newRide(ada, { startsAt: inDays(1) })
    );
    await fallOut();
    await changeRide(ada, ride, { startsAt: inDays(2) });
    expect(await pushesTo(server, ben)).toEqual([]);
  });

  test("the organizer's title reaches the rider nowhere", async () => {
    const ride = await joinRide(
      ben,
      await newRide(ada, { startsAt: inDays(1) })
    );
    await fallOut();
    await changeRide(ada, ride, {
      title: 'Rude words',
      startsAt: inMinutes(30),
    });
    await sendRideReminders(server.context);
    expect(await pushesTo(server, ben)).toMatchObject([
      { title: 'Group ride' },
    ]);
    expect((await rideSeenBy(ben, ride)).title).toBe('Group ride');
  });
});
