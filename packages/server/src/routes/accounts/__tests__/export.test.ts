import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { fillAccount } from '../../../../dev/testing/busyRider';
import { newGroup } from '../../../../dev/testing/groups';
import { newPhoto } from '../../../../dev/testing/media';
import { newRider } from '../../../../dev/testing/riders';
import {
  lineSamples,
  rideUnderway,
  uploadSamples,
} from '../../../../dev/testing/rides';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { removeLooseFiles } from '../../../services/media/files';

const FRIEND_LNG = 8.54321;

const server = await startTestServer();
const rider = await newRider(server);
const friend = await newRider(server, 'Wombat');
const group = await newGroup(friend, [rider]);
const { photo, route, soloRide } = await fillAccount(rider, group, 'Quokka');
await fillAccount(friend, group, 'Wombat');
const together = await rideUnderway(rider, friend);
await uploadSamples(rider, together, lineSamples());
await uploadSamples(
  friend,
  together,
  lineSamples().map(sample => ({ ...sample, lng: FRIEND_LNG }))
);

const download = ({ api }) => api.get('/me/export').responseType('blob');
const files = unzipSync((await download(rider).expect(200)).body);
const textOf = name => strFromU8(files[name]);

test.each([
  'contacts',
  'messages',
  'passkeys',
  'posts',
  'rides-organized',
  'routes',
  'sensors',
])("%s.json holds the rider's own", name => {
  expect(textOf(`${name}.json`)).toContain('Quokka');
});

test('a photo comes as it is stored', async () => {
  const { body } = await rider.api.get(`/media/${photo.id}`);
  expect(Buffer.from(files[`media/${photo.id}.jpg`])).toEqual(body);
});

test('a route comes as GPX', () => {
  expect(textOf(`routes/${route.id}.gpx`)).toContain('<trkpt');
});

test('a track comes with every sample', () => {
  expect(JSON.parse(textOf(`tracks/${soloRide.id}.json`))).toHaveLength(13);
});

test("a track's GPX leaves out the samples in a zone", () => {
  expect(textOf(`tracks/${soloRide.id}.gpx`).match(/<trkpt/g)).toHaveLength(7);
});

test("it holds nothing of a friend's", () => {
  const everything = Object.keys(files).map(textOf).join();
  for (const theirs of ['Wombat', friend.email, String(FRIEND_LNG)])
    expect(everything).not.toContain(theirs);
});

test('a file that the disk has lost is marked, and the rest is exported', async () => {
  const unlucky = await newRider(server);
  await removeLooseFiles(server.context, [await newPhoto(unlucky)]);
  const zip = unzipSync((await download(unlucky).expect(200)).body);
  expect(JSON.parse(strFromU8(zip['media.json']))).toMatchObject([
    { fileMissing: true },
  ]);
});
