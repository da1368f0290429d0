import { randomUUID } from 'node:crypto';
import { decodeLine, metresBetween } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import { newGroup, removeMember } from '../../dev/testing/groups';
import { newRider } from '../../dev/testing/riders';
import {
  lineSamples,
  press,
  rideUnderway,
  uploadSamples,
} from '../../dev/testing/rides';
import { addZone, block, follow, unfollow } from '../../dev/testing/safety';
import { startTestServer } from '../../dev/testing/servers/testServer';
import { readSharedTrack } from '../../dev/testing/watching';

const server = await startTestServer();
const LINE = lineSamples(31).map(sample => ({ ...sample, powerW: 180 }));
const NOTHING = { track: null, gpx: null, inFeed: null };

let maya, tom, group, ride;
beforeEach(async () => {
  maya = await newRider(server, 'Maya');
  tom = await newRider(server, 'Tom');
  group = await newGroup(maya, [tom]);
  ride = await rideUnderway(maya, tom);
  await uploadSamples(maya, ride, LINE);
  await press(maya, ride, 'finish');
});

const share = () =>
  maya.api
    .post(`/groups/${group.id}/posts`)
    .send({ id: randomUUID(), rideId: ride.id })
    .expect(201);
const seenBy = viewer =>
  readSharedTrack(viewer, { rideId: ride.id, userId: maya.id }, group);

test('a track is not shown to a clubmate on the same ride', async () => {
  expect(await seenBy(tom)).toEqual(NOTHING);
});

test('once shared, a member sees it', async () => {
  await share();
  expect(await seenBy(tom)).toMatchObject({
    track: { distanceM: 1001 },
    gpx: expect.stringContaining('<trkpt'),
    inFeed: { distanceM: 1001 },
  });
});

test('a follower outside the group does not', async () => {
  const ida = await newRider(server);
  await follow(ida, maya);
  await share();
  expect(await seenBy(ida)).toEqual(NOTHING);
});

const denyLocation = () => follow(tom, maya, { location: false });

test.each([
  ['is denied location', denyLocation],
  [
    'was denied and unfollowed',
    () => denyLocation().then(() => unfollow(tom, maya)),
  ],
  ['is blocked', () => block(maya, tom)],
  ['blocked its rider', () => block(tom, maya)],
  ['was removed', () => removeMember(maya, group, tom)],
])('a member who %s does not', async (_who, change) => {
  await share();
  await change();
  expect(await seenBy(tom)).toEqual(NOTHING);
});

test('deleting the post takes the track back', async () => {
  const { body: post } = await share();
  await maya.api.delete(`/posts/${post.id}`).expect(204);
  expect(await seenBy(tom)).toEqual(NOTHING);
});

test('a later zone shortens the totals for others, not for the owner', async () => {
  await share();
  await addZone(maya, LINE[0], 190);
  expect((await seenBy(maya)).track.distanceM).toBe(1001);
  expect(await seenBy(tom)).toMatchObject({
    track: { distanceM: 801 },
    inFeed: { distanceM: 801 },
  });
});

test('the feed draws no line across a zone', async () => {
  await share();
  await addZone(maya, LINE[15], 110);
  const lengthsM = (await seenBy(tom)).inFeed.lines
    .map(line => decodeLine(line))
    .map(line => Math.round(metresBetween(line[0], line.at(-1))));
  expect(lengthsM).toEqual([367, 367]);
});

test('what a zone hid stays hidden when the zone is removed', async () => {
  const zone = await addZone(maya, LINE[0], 190);
  await maya.api.delete(`/zones/${zone.id}`).expect(204);
  await share();
  expect((await seenBy(tom)).track.samples).toHaveLength(25);
});
