import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@softpedal/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { newChatClub } from '../../../../../dev/testing/chat';
import {
  kindsPushedTo,
  textsPushedTo,
} from '../../../../../dev/testing/notices';
import {
  changeAttendee,
  changeRide,
  declineRide,
  inDays,
  inviteToRide,
  joinRide,
  newRide,
  press,
  ridePlan,
  rideSeenBy,
  ridesListedFor,
  useUpRides,
} from '../../../../../dev/testing/rides';
import { raiseSos } from '../../../../../dev/testing/safety';
import { startTestServer } from '../../../../../dev/testing/servers/testServer';

const server = await startTestServer();

// Ana is the group's owner.
let ana, ben, group;
beforeEach(async () => {
  ({ ana, ben, group } = await newChatClub(server));
});

const clubRide = (organizer, fields = {}) =>
  newRide(organizer, { visibility: 'group', groupId: group.id, ...fields });
const rsvpOf = async (rider, ride) => (await rideSeenBy(rider, ride)).myRsvp;

describe('with a full fast group and a social one', () => {
  let fast, social;
  beforeEach(async () => {
    social = { id: randomUUID() };
    fast = await clubRide(ana, { maxRiders: 1, otherGroups: [social] });
  });
  const bensAnswers = async () => [
    await rsvpOf(ben, fast),
    await rsvpOf(ben, social),
  ];

  test('the group is told once', async () => {
    await clubRide(ana, { eventId: fast.eventId });
    expect(await kindsPushedTo(server, ben)).toEqual(['newGroupRide']);
  });

  test('a list shows one card, for the group that I am in', async () => {
    await joinRide(ben, social);
    const cards = await ridesListedFor(ben, {
      scope: 'group',
      groupId: group.id,
    });
    expect(cards).toMatchObject([{ id: social.id, paceGroups: [{}, {}] }]);
  });

  test('a rider keeps their place while they wait for the other group', async () => {
    for (const ride of [social, fast]) await joinRide(ben, ride);
    expect(await bensAnswers()).toEqual(['waitlisted', 'going']);
  });

  test('a rider who moves up leaves their old group', async () => {
    for (const ride of [social, fast]) await joinRide(ben, ride);
    await declineRide(ana, fast);
    expect(await bensAnswers()).toEqual(['going', null]);
  });

  test('a rider who has set out is not moved', async () => {
    for (const ride of [social, fast]) await joinRide(ben, ride);
    await press(ben, social, 'start');
    await declineRide(ana, fast);
    expect(await bensAnswers()).toEqual([null, 'going']);
  });

  test('a Start that arrives late does not undo a move to the other group', async () => {
    await changeRide(ana, fast, { maxRiders: null });
    await press(ben, social, 'start');
    await press(ben, fast, 'start', new Date(Date.now() - MINUTE_MS));
    expect(await bensAnswers()).toEqual([null, 'going']);
  });

  test('a later Start moves a rider to that group', async () => {
    await changeRide(ana, fast, { maxRiders: null });
    await press(ben, social, 'start', new Date(Date.now() - MINUTE_MS));
    await press(ben, fast, 'start');
    expect(await bensAnswers()).toEqual(['going', null]);
  });

  test('they count as one of the hundred rides', async () => {
    await useUpRides(server, ana, 98);
    await ana.api.post('/rides').send(ridePlan()).expect(201);
  });

  test('a move can take them all, and leaves each its own places', async () => {
    const startsAt = inDays(2);
    await changeRide(ana, fast, { startsAt, maxRiders: 5, allGroups: true });
    expect(await rideSeenBy(ana, social)).toMatchObject({
      startsAt,
      maxRiders: null,
    });
  });

  test('cancelling them all tells a rider once', async () => {
    for (const ride of [social, fast]) await joinRide(ben, ride);
    await ana.api.post(`/rides/${fast.id}/cancel`).send({ allGroups: true });
    expect((await rideSeenBy(ben, social)).state).toBe('cancelled');
    expect(await textsPushedTo(server, ben, 'rideCancelled')).toHaveLength(1);
  });

  test('the leader of one cannot cancel the other', async () => {
    await changeAttendee(ben, social, ben, { role: 'leader' });
    await ben.api
      .post(`/rides/${social.id}/cancel`)
      .send({ allGroups: true })
      .expect(403);
  });

  test('a plain member cannot add a ride to the event', async () => {
    const { eventId, visibility, groupId } = fast;
    await ben.api
      .post('/rides')
      .send(ridePlan({ eventId, visibility, groupId }))
      .expect(409);
  });

  test('a seventh group is refused', async () => {
    const addGroup = () =>
      ana.api.post(`/rides/${fast.id}/pace-groups`).send({ id: randomUUID() });
    for (let count = 2; count < 6; count++) await addGroup().expect(201);
    expect((await addGroup()).body.error.code).toBe('pace_group_limit');
  });
});

test('an invitation to one group of a private event opens the other', async () => {
  const other = { id: randomUUID() };
  const ride = await newRide(ana, {
    visibility: 'private',
    otherGroups: [other],
  });
  await inviteToRide(ana, ride, ben);
  expect((await joinRide(ben, other)).myRsvp).toBe('going');
});

test('choosing another pace group cannot take an SOS off its ride', async () => {
  const { ana, ben } = await newChatClub(server);
  const other = { id: randomUUID() };
  const ride = await newRide(ana, { otherGroups: [other] });
  await joinRide(ben, ride);
  await raiseSos(ben, ride.id);
  const { body } = await ben.api
    .put(`/rides/${other.id}/rsvp`)
    .send({ rsvp: 'going' });
  expect(body.error.code).toBe('ride_in_sos');
});
