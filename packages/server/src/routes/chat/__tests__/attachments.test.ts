import { expect, test } from 'vitest';
import {
  messagesIn,
  newChatClub,
  openDirect,
  openRideChat,
  postMessage,
  react,
  say,
  threadsOf,
} from '../../../../dev/testing/chat';
import { joinGroup } from '../../../../dev/testing/groups';
import {
  newPhoto,
  newVoiceNote,
  usedBytes,
} from '../../../../dev/testing/media';
import { newRider } from '../../../../dev/testing/riders';
import { joinRide, newRide } from '../../../../dev/testing/rides';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

const inviteTo = ride => ({ type: 'rideInvite', rideId: ride.id });
const showing = photo => ({ type: 'photo', mediaId: photo.id });
const newPrivateRide = organizer =>
  newRide(organizer, { visibility: 'private' });

test('a voice message gives its duration', async () => {
  const { ana, channel } = await newChatClub(server);
  const { id } = await newVoiceNote(ana);
  const message = await say(ana, channel, { type: 'voice', mediaId: id });
  expect(message.durationMs).toBe(2000);
});

test("someone else's upload cannot be sent", async () => {
  const { ana, ben, channel } = await newChatClub(server);
  await postMessage(ben, channel, showing(await newPhoto(ana))).expect(404);
});

test("a text cannot smuggle in someone else's upload", async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const photo = await newPhoto(ana);
  await say(ben, channel, { body: 'Hi', mediaId: photo.id });
  await ben.api.get(`/media/${photo.id}`).expect(404);
});

test('a voice note cannot be sent as a photo', async () => {
  const { ana, channel } = await newChatClub(server);
  await postMessage(ana, channel, showing(await newVoiceNote(ana))).expect(404);
});

test('deleting a photo message frees its space', async () => {
  const { ana, channel } = await newChatClub(server);
  const message = await say(ana, channel, showing(await newPhoto(ana)));
  await ana.api.delete(`/messages/${message.id}`);
  expect(await usedBytes(ana)).toBe(0);
});

test('a photo that is shown elsewhere outlives its message', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const photo = await newPhoto(ana);
  await say(ana, await openDirect(ana, ben), showing(photo));
  const message = await say(ana, channel, showing(photo));
  await ana.api.delete(`/messages/${message.id}`).expect(204);
  await ben.api.get(`/media/${photo.id}`).expect(200);
});

test("an invite's frame carries the card, with the viewer's own answer", async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const { id, title, startsAt } = await newPrivateRide(ana);
  const socket = await connect(server, ben);
  await say(ana, channel, inviteTo({ id }));
  const { message } = await socket.waitFor('message');
  expect(message.ride).toMatchObject({
    id,
    title,
    startsAt,
    myRsvp: 'invited',
  });
});

test("the organizer's invite to a private ride can be answered", async () => {
  const { ana, ben } = await newChatClub(server);
  const direct = await openDirect(ana, ben);
  const ride = await newPrivateRide(ana);
  await say(ana, direct, inviteTo(ride));
  await joinRide(ben, ride);
  expect(await messagesIn(ben, direct)).toMatchObject([
    { ride: { myRsvp: 'going' } },
  ]);
});

test('an invitee cannot pass a private ride on', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const ride = await newPrivateRide(ana);
  await say(ana, await openDirect(ana, ben), inviteTo(ride));
  await postMessage(ben, channel, inviteTo(ride)).expect(403);
});

test('a ride that the sender cannot see cannot be sent', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  await postMessage(ben, channel, inviteTo(await newPrivateRide(ana))).expect(
    404
  );
});

test('a member who joins later learns nothing of a private ride', async () => {
  const { ana, group, channel } = await newChatClub(server);
  await say(ana, channel, inviteTo(await newPrivateRide(ana)));
  const latecomer = await newRider(server);
  await joinGroup(latecomer, group);
  expect(await messagesIn(latecomer, channel)).toMatchObject([
    { ride: null, rideId: null },
  ]);
});

test('anyone can pass a public ride on', async () => {
  const { ana, ben, cat, channel } = await newChatClub(server);
  const ride = await newRide(ana);
  await say(ben, channel, inviteTo(ride));
  expect(await messagesIn(cat, channel)).toMatchObject([
    { ride: { id: ride.id, myRsvp: null } },
  ]);
});

test('a ride can be erased with an invite to it in its own conversation', async () => {
  const ana = await newRider(server);
  const ride = await newRide(ana);
  const message = await say(ana, await openRideChat(ana, ride), inviteTo(ride));
  await react(ana, message);
  await server.context.db
    .deleteFrom('rides')
    .where('id', '=', ride.id)
    .execute();
  expect(await threadsOf(ana)).toEqual([]);
});

test("a member can send a group's ride to a fellow member", async () => {
  const { ana, ben, cat, group } = await newChatClub(server);
  const ride = await newRide(ana, { visibility: 'group', groupId: group.id });
  const direct = await openDirect(ben, cat);
  await say(ben, direct, inviteTo(ride));
  expect(await messagesIn(cat, direct)).toMatchObject([{ rideId: ride.id }]);
});

test("a member cannot send a group's ride to an outsider", async () => {
  const { ana, ben, group } = await newChatClub(server);
  const ride = await newRide(ana, { visibility: 'group', groupId: group.id });
  const direct = await openDirect(ben, await newRider(server));
  await postMessage(ben, direct, inviteTo(ride)).expect(403);
});
