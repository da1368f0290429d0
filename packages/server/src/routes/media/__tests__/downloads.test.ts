import { beforeEach, describe, expect, test } from 'vitest';
import { channelsOf, say } from '../../../../dev/testing/chat';
import { leaveGroup, newGroup, newPost } from '../../../../dev/testing/groups';
import {
  newPhoto,
  newVoiceNote,
  wavBytes,
} from '../../../../dev/testing/media';
import { newRider, visitor } from '../../../../dev/testing/riders';
import {
  joinRide,
  press,
  removeFromRide,
  rideUnderway,
} from '../../../../dev/testing/rides';
import { block } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const stranger = await newRider(server);
let owner, clubmate, group, photo;

beforeEach(async () => {
  owner = await newRider(server);
  clubmate = await newRider(server);
  group = await newGroup(owner, [clubmate]);
  photo = await newPhoto(owner, { groupId: group.id });
});

const download = ({ api }) => api.get(`/media/${photo.id}`);
const useAsProfilePhoto = () =>
  owner.api.patch('/me').send({ photoId: photo.id }).expect(200);

function postInFeed() {
  return newPost(owner, group, { mediaIds: [photo.id] });
}

async function sendInChat() {
  const [channel] = await channelsOf(owner, group);
  await say(owner, channel, { type: 'photo', mediaId: photo.id });
}

test("a photo is its owner's alone until it is shared", async () => {
  await download(owner).expect(200).expect('Content-Type', 'image/jpeg');
  await download(clubmate).expect(404);
});

test('a thumbnail is as private as its photo', async () => {
  await download(clubmate).query({ size: 'thumbnail' }).expect(404);
});

test('no shared cache may keep a download', async () => {
  await download(owner).expect('Cache-Control', /^private/);
});

test('a stranger can neither list nor delete it', async () => {
  expect((await stranger.api.get('/media')).body.items).toEqual([]);
  await stranger.api.delete(`/media/${photo.id}`).expect(404);
});

test('a profile photo is open to riders, and to nobody else', async () => {
  await useAsProfilePhoto();
  await download(stranger).expect(200);
  await download({ api: visitor(server) }).expect(401);
});

test('a block hides the profile photo', async () => {
  await useAsProfilePhoto();
  await block(owner, clubmate);
  await download(clubmate).expect(404);
});

describe.each([
  ['feed', postInFeed],
  ['chat', sendInChat],
])("a photo in a group's %s", (_place, share) => {
  beforeEach(async () => {
    await share();
  });

  test('is open to its members alone', async () => {
    await download(clubmate).expect(200);
    await download(stranger).expect(404);
  });

  test('closes to a member who leaves', async () => {
    await leaveGroup(clubmate, group);
    await download(clubmate).expect(404);
  });

  test('is hidden by a block', async () => {
    await block(clubmate, owner);
    await download(clubmate).expect(404);
  });
});

test('a player can fetch part of a voice note', async () => {
  const { id } = await newVoiceNote(owner);
  const { body } = await owner.api
    .get(`/media/${id}`)
    .set('Range', 'bytes=8-15')
    .expect(206);
  expect(body).toEqual(wavBytes(2).subarray(8, 16));
});

test('a range past the end gets 416', async () => {
  await download(owner).set('Range', 'bytes=999999-').expect(416);
});

describe("a ride's album", () => {
  let ride;
  beforeEach(async () => {
    ride = await rideUnderway(clubmate, owner);
    photo = await newPhoto(owner, { rideId: ride.id });
  });

  const setInAlbum = ({ api }, inAlbum) =>
    api.patch(`/media/${photo.id}`).send({ inAlbum });
  const share = () => setInAlbum(owner, true).expect(200);
  const albumOf = async ({ api }) =>
    (await api.get(`/rides/${ride.id}/album`).expect(200)).body.items;

  async function expectClosedTo(rider) {
    expect(await albumOf(rider)).toEqual([]);
    await download(rider).expect(404);
  }

  test('holds no photo that its owner has not shared', async () => {
    await setInAlbum(clubmate, true).expect(404);
    await expectClosedTo(clubmate);
  });

  test('shows a shared photo to those who rode', async () => {
    await share();
    expect(await albumOf(clubmate)).toMatchObject([
      { id: photo.id, owner: { id: owner.id } },
    ]);
    await download(clubmate).expect(200);
  });

  test('is closed to someone who only said that they were going', async () => {
    await share();
    await joinRide(stranger, ride);
    await expectClosedTo(stranger);
  });

  test('is closed to someone who presses Start once the ride is over', async () => {
    await share();
    for (const rider of [owner, clubmate]) await press(rider, ride, 'finish');
    await press(stranger, ride, 'start');
    await expectClosedTo(stranger);
  });

  test.each([
    ['takes it out', () => setInAlbum(owner, false).expect(200)],
    ['is removed from the ride', () => removeFromRide(clubmate, ride, owner)],
    ['blocks the viewer', () => block(owner, clubmate)],
  ])('loses a photo whose owner %s', async (_, act) => {
    await share();
    await act();
    await expectClosedTo(clubmate);
  });
});
