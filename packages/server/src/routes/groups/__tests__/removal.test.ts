import type { Ride } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import {
  newChatClub,
  openRideChat,
  postMessage,
  say,
  threadsOf,
  type ChatClub,
} from '../../../../dev/testing/chat';
import {
  joinGroup,
  leaveGroup,
  newPost,
  riddenRide,
  removeMember,
} from '../../../../dev/testing/groups';
import { newPhoto } from '../../../../dev/testing/media';
import { kindsPushedTo } from '../../../../dev/testing/notices';
import type { TestRider } from '../../../../dev/testing/riders';
import {
  joinRide,
  lineSamples,
  newRide,
  press,
  removeFromRide,
  uploadSamples,
} from '../../../../dev/testing/rides';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
let group: ChatClub['group'];
let channel: ChatClub['channel'];
let ana: TestRider;
let ben: TestRider;
let cat: TestRider;
let ride: Ride;

const clubRide = (organizer: TestRider) =>
  newRide(organizer, { visibility: 'group', groupId: group.id });
const removeBen = () => removeMember(ana, group, ben);

beforeEach(async () => {
  ({ group, channel, ana, ben, cat } = await newChatClub(server));
  ride = await clubRide(ana);
});

test('every address that a removed member kept stops answering', async () => {
  const [posted, sent] = [await newPhoto(ana), await newPhoto(ana)];
  const shared = await riddenRide(ana);
  await newPost(ana, group, { rideId: shared.id, mediaIds: [posted.id] });
  await say(ana, channel, { type: 'photo', mediaId: sent.id });
  await joinRide(ben, ride);
  const kept = [
    ...['', '/members', '/channels', '/posts', '/goal'].map(
      tab => `/groups/${group.id}${tab}`
    ),
    `/channels/${channel.id}/messages`,
    `/channels/${(await openRideChat(ben, ride)).id}/messages`,
    `/media/${posted.id}`,
    `/media/${sent.id}`,
    `/rides/${ride.id}`,
    `/rides/${shared.id}/tracks/${ana.id}`,
  ];
  const answering = async () => {
    const answers = await Promise.all(kept.map(path => ben.api.get(path)));
    return kept.filter((_, index) => answers[index]!.ok);
  };

  expect(await answering()).toEqual(kept);
  await removeBen();
  expect(await answering()).toEqual([]);
});

test("a removed member's open socket gets no more messages", async () => {
  const [bens, cats] = [await connect(server, ben), await connect(server, cat)];
  await removeBen();
  await say(ana, channel);
  await cats.waitFor('message');

  await bens.roundTrip();
  expect(bens.frames.map(frame => frame.type)).not.toContain('message');
  expect(await kindsPushedTo(server, ben)).not.toContain('message');
});

test("a removed member's open socket gets no more positions", async () => {
  for (const rider of [ana, ben, cat]) await press(rider, ride, 'start');
  const [anas, bens, cats] = [
    await connect(server, ana),
    await connect(server, ben),
    await connect(server, cat),
  ];
  const [before, after] = lineSamples(2, Date.now());
  const shows = (t: number) => (frame: { riders: { t?: number | null }[] }) =>
    frame.riders.some(rider => rider.t === t);
  anas.send({ type: 'location', rideId: ride.id, sample: before });
  await bens.waitFor('location', shows(before!.t));

  await removeBen();
  anas.send({ type: 'location', rideId: ride.id, sample: after });
  await cats.waitFor('location', shows(after!.t));
  await bens.roundTrip();
  expect(JSON.stringify(bens.frames)).not.toContain(String(after!.lat));
});

test("a removed member is out of the group's conversations", async () => {
  await removeBen();
  await postMessage(ben, channel).expect(404);
  expect(await threadsOf(ben)).toEqual([]);
});

test("a removed member's late track is accepted, and is theirs", async () => {
  await removeBen();
  await uploadSamples(ben, ride, lineSamples());
  const { body } = await ben.api.get(`/rides/${ride.id}/tracks/${ben.id}`);
  expect(body.distanceM).toBe(400);
});

test('a ride stops being active when its only rider is removed', async () => {
  await press(ben, ride, 'start');
  await removeBen();
  const { body } = await ana.api.get(`/rides/${ride.id}`);
  expect(body).toMatchObject({
    state: 'planned',
    attendees: [{ userId: ana.id }],
  });
});

test("a club ride passes to the group's owner when its organizer goes", async () => {
  const { id } = await clubRide(ben);
  await removeBen();
  const { body } = await ana.api.get(`/rides/${id}`);
  expect(body).toMatchObject({ organizerId: ana.id, myRsvp: null });
});

test("a leaver keeps their own private ride, without the group's name", async () => {
  const { id } = await newRide(ben, {
    visibility: 'private',
    groupId: group.id,
  });
  await leaveGroup(ben, group);
  const { body } = await ben.api.get(`/rides/${id}`);
  expect(body).toMatchObject({ organizerId: ben.id, groupId: null });
});

test("a leaver stays on the group's public rides", async () => {
  const open = await newRide(ana, { groupId: group.id });
  await joinRide(ben, open);
  await leaveGroup(ben, group);
  expect((await ben.api.get(`/rides/${open.id}`)).body.myRsvp).toBe('going');
});

test('a rider who comes back can answer a ride again', async () => {
  await joinRide(ben, ride);
  await leaveGroup(ben, group);
  await joinGroup(ben, group);
  expect((await ben.api.get(`/rides/${ride.id}`)).body.myRsvp).toBeNull();
  await joinRide(ben, ride);
});

test('a rider who comes back keeps a track sent while they were away', async () => {
  await leaveGroup(ben, group);
  await uploadSamples(ben, ride, lineSamples());
  await joinGroup(ben, group);
  const { body } = await ben.api.get(`/rides/${ride.id}/tracks/${ben.id}`);
  expect(body.samples).toHaveLength(13);
});

test("leaving and coming back does not undo an organizer's removal", async () => {
  await joinRide(ben, ride);
  await removeFromRide(ana, ride, ben);
  await leaveGroup(ben, group);
  await joinGroup(ben, group);
  await ben.api.get(`/rides/${ride.id}`).expect(404);
});

test("a deleted group's ride is left to those who are on it", async () => {
  await joinRide(ben, ride);
  await ana.api.delete(`/groups/${group.id}`).expect(204);
  const { body } = await ben.api.get(`/rides/${ride.id}`);
  expect(body.visibility).toBe('private');
  await cat.api.get(`/rides/${ride.id}`).expect(404);
});
