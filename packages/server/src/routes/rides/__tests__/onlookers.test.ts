import { OWN_LISTS } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import { newChatClub } from '../../../../dev/testing/chat';
import { promote } from '../../../../dev/testing/groups';
import {
  changeRide,
  declineRide,
  inviteToRide,
  joinRide,
  newRide,
  removeFromRide,
} from '../../../../dev/testing/rides';
import { block } from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

// Ana organizes, Ben answers and Cat looks on.
let ana, ben, cat, group;
beforeEach(async () => {
  ({ ana, ben, cat, group } = await newChatClub(server));
});

const clubRide = (fields = {}) =>
  newRide(ana, { visibility: 'group', groupId: group.id, ...fields });

async function framesToCat(action) {
  const phone = await connect(server, cat);
  await action();
  await phone.roundTrip();
  return phone.frames.filter(({ type }) =>
    ['places', 'changed'].includes(type)
  );
}

test('a member who has not answered gets the new counts, and no call to fetch', async () => {
  const ride = await clubRide({ maxRiders: 1 });
  expect(await framesToCat(() => joinRide(ben, ride))).toEqual([
    {
      type: 'places',
      rides: [{ id: ride.id, goingCount: 1, waitingCount: 1 }],
    },
  ]);
});

test('they fetch their lists again when the leader drops out', async () => {
  const ride = await clubRide();
  expect(await framesToCat(() => declineRide(ana, ride))).toMatchObject([
    { type: 'changed', ids: [ride.id, OWN_LISTS] },
  ]);
});

test("they hear nothing of a private ride that borrows the group's bands", async () => {
  const ride = await clubRide({ visibility: 'private' });
  await inviteToRide(ana, ride, ben);
  expect(await framesToCat(() => joinRide(ben, ride))).toEqual([]);
});

test('a member who was removed from the ride hears nothing', async () => {
  const ride = await joinRide(cat, await clubRide());
  await removeFromRide(ana, ride, cat);
  expect(await framesToCat(() => joinRide(ben, ride))).toEqual([]);
});

test('a member whom the organizer has blocked hears nothing', async () => {
  const ride = await clubRide();
  await block(ana, cat);
  expect(await framesToCat(() => joinRide(ben, ride))).toEqual([]);
});

test('a member is told when a ride is taken from the group', async () => {
  const ride = await clubRide();
  const makePrivate = () => changeRide(ana, ride, { visibility: 'private' });
  expect(await framesToCat(makePrivate)).toMatchObject([
    { type: 'changed', ids: [ride.id, OWN_LISTS] },
  ]);
});

test('a new admin fetches the rides that they now manage', async () => {
  expect(await framesToCat(() => promote(ana, group, cat))).toContainEqual({
    type: 'changed',
    topics: ['rides'],
  });
});
