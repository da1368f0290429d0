import { describe, expect, test } from 'vitest';
import { leaveGroup, newGroup } from '../../dev/testing/groups';
import { newRider } from '../../dev/testing/riders';
import { joinRide, rideUnderway } from '../../dev/testing/rides';
import {
  addZone,
  askToFollow,
  block,
  follow,
  raiseSos,
  shareWith,
  unblock,
  unfollow,
} from '../../dev/testing/safety';
import { connect } from '../../dev/testing/sockets';
import { startTestServer } from '../../dev/testing/servers/testServer';
import { broadcastFix } from '../../dev/testing/watching';

const server = await startTestServer();

const FIX = { lat: 50, lng: 8, speedKmh: 24, powerW: 180 };
const NOTHING = null;
const NOT_SHARING = { status: 'notSharing' };
const LOCATION = { status: 'riding', lat: 50, lng: 8 };
const LOCATION_AND_SPEED = { ...LOCATION, speedKmh: 24 };
const EVERYTHING = { status: 'riding', ...FIX };

/** A rider who is out on their own ride, and a viewer who is going on it. */
async function newScene() {
  const rider = await newRider(server, 'Maya');
  const viewer = await newRider(server, 'Tom');
  const ride = await rideUnderway(rider);
  await joinRide(viewer, ride);
  return { rider, viewer, ride };
}

/** Opens both sockets. `look` sends a fix and gives what the viewer gets of it. */
async function watch({ rider, viewer, ride }) {
  const viewerSocket = await connect(server, viewer);
  const riderSocket = await connect(server, rider);
  function latestOf(riders) {
    const latest = riders.findLast(({ userId }) => userId === rider.id);
    if (!latest) return NOTHING;
    const { userId, t, ageMs, ...seen } = latest;
    return seen;
  }
  async function onSocket() {
    await viewerSocket.roundTrip();
    return latestOf(viewerSocket.viewsOf(rider));
  }

  async function look() {
    const who = { rideId: ride.id, userId: rider.id };
    await broadcastFix(riderSocket, who, { ...FIX, t: Date.now() });
    const { body } = await viewer.api.get(`/rides/${ride.id}/live`);
    return { socket: await onSocket(), http: latestOf(body.riders ?? []) };
  }
  return { look, onSocket };
}

const byDefault = choice => scene => shareWith(scene.rider, choice);
const granted = scope => scene => follow(scene.viewer, scene.rider, scope);
const asks = ({ rider, viewer }) => askToFollow(viewer, rider);
const unfollows = ({ rider, viewer }) => unfollow(viewer, rider);
const blocked = ({ rider, viewer }) => block(rider, viewer);
const unblocked = ({ rider, viewer }) => unblock(rider, viewer);
const blocks = ({ rider, viewer }) => block(viewer, rider);
const inSos = ({ rider, ride }) => raiseSos(rider, ride.id);
const inZone = ({ rider }) => addZone(rider, FIX);
const declines = ({ viewer, ride }) =>
  viewer.api
    .put(`/rides/${ride.id}/rsvp`)
    .send({ rsvp: 'declined' })
    .expect(200);
const removed = ({ rider, viewer, ride }) =>
  rider.api.delete(`/rides/${ride.id}/attendees/${viewer.id}`).expect(204);
const inOtherGroups = ({ rider, viewer }) =>
  Promise.all([newGroup(rider), newGroup(viewer)]);
const inOneGroup = async scene => {
  scene.group = await newGroup(scene.rider, [scene.viewer]);
};
const leavesGroup = ({ viewer, group }) => leaveGroup(viewer, group);
const isTheRider = scene => {
  scene.viewer = scene.rider;
};

async function sceneAfter(steps) {
  const scene = await newScene();
  for (const step of steps) await step(scene);
  return scene;
}

const noLocation = granted({ location: false, speed: false, power: false });

describe('what a viewer sees, on the socket and over HTTP', () => {
  test.each([
    ['the rider themselves', [byDefault('none'), isTheRider], EVERYTHING],
    ['a follower who is not going', [granted({}), declines], NOTHING],
    ['someone whom the rider blocked', [blocked], NOTHING],
    ['someone who blocked the rider', [blocks], NOTHING],
    [
      'a follower, by default none',
      [granted({}), byDefault('none')],
      NOT_SHARING,
    ],
    [
      'a follower granted everything',
      [granted({}), byDefault('followers')],
      EVERYTHING,
    ],
    [
      'a follower granted location',
      [granted({ speed: false, power: false })],
      LOCATION,
    ],
    [
      'a follower denied location',
      [granted({ location: false })],
      { ...NOT_SHARING, speedKmh: 24, powerW: 180 },
    ],
    ['a denied follower who unfollowed', [noLocation, unfollows], NOT_SHARING],
    [
      'a denied follower who asks anew',
      [noLocation, unfollows, asks],
      NOT_SHARING,
    ],
    [
      'a denied follower after a block is lifted',
      [noLocation, blocked, unblocked],
      NOT_SHARING,
    ],
    [
      'a former follower once granted power',
      [granted({}), unfollows],
      LOCATION_AND_SPEED,
    ],
    ['an attendee, on a new account', [], LOCATION_AND_SPEED],
    [
      'a clubmate, by default group',
      [byDefault('group'), inOneGroup],
      LOCATION_AND_SPEED,
    ],
    [
      'an outsider, by default group',
      [byDefault('group'), inOtherGroups],
      NOT_SHARING,
    ],
    [
      'someone not yet accepted, by default followers',
      [byDefault('followers'), asks],
      NOT_SHARING,
    ],
    [
      'an attendee during an SOS, by default none',
      [byDefault('none'), inSos],
      { ...LOCATION_AND_SPEED, status: 'sos' },
    ],
    ['an attendee during an SOS in a zone', [inZone, inSos], { status: 'sos' }],
    ['a follower of a rider in a zone', [granted({}), inZone], NOT_SHARING],
  ])('%s', async (_viewer, steps, expected) => {
    const { look } = await watch(await sceneAfter(steps));
    expect(await look()).toEqual({ socket: expected, http: expected });
  });
});

describe('on a socket that is already open', () => {
  test.each([
    ['denying a scope', [granted({})], noLocation],
    ['choosing the default none', [], byDefault('none')],
    ['a block', [], blocked],
    ['removing the attendee', [], removed],
    ['adding a zone', [], inZone],
    ['leaving the group', [byDefault('group'), inOneGroup], leavesGroup],
  ])('%s removes the marker for good', async (_change, steps, change) => {
    const scene = await sceneAfter(steps);
    const { look, onSocket } = await watch(scene);
    expect((await look()).socket).toMatchObject(LOCATION);

    await change(scene);
    await expect.poll(onSocket, { timeout: 15_000 }).toEqual(NOT_SHARING);
    expect((await look()).socket).toEqual(NOT_SHARING);
  });
});
