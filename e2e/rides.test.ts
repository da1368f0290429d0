import { expect, test } from 'vitest';
import { samplePlace } from '../packages/server/dev/sampleRegion';
import { joinRide, newRide } from '../packages/server/dev/testing/rides';
import { savedRoute } from '../packages/server/dev/testing/routes';
import { follow } from '../packages/server/dev/testing/safety';
import { newAccount } from './support/accounts';
import { openPhone } from './support/phone';

const TOWN = samplePlace('Port Merrow');

async function cafeRoute(owner) {
  const { body } = await owner.api
    .get('/pois')
    .query({ ...samplePlace('Ashmoor'), category: 'cafe' });
  const {
    id: poiId,
    lat,
    lng,
  } = body.items.find(({ name }) => name === 'Ashmoor Stores');
  return savedRoute(owner, {
    name: 'Out for cake',
    polyline: undefined,
    waypoints: [TOWN, { poiId, lat, lng }, samplePlace('Eastcombe'), TOWN],
  });
}

test('a new account opens Rides and sees "No rides yet"', async () => {
  const phone = await openPhone(await newAccount());
  await phone.openTab('Rides');
  await expect.poll(() => phone.text('No rides yet').count()).toBe(1);
  await phone.screenshot('rides-empty');
});

test('a rider plans a ride on a route, and a friend answers the invitation', async () => {
  const [maya, tom] = [await newAccount(), await newAccount('Tom Baker')];
  await follow(tom, maya);
  await cafeRoute(maya);

  const organizer = await openPhone(maya);
  await organizer.openTab('Rides');
  await organizer.press('Create');
  await organizer.type('Title', 'Saturday café loop');
  await organizer.press(/Add a route/);
  await organizer.press(/Out for cake/);
  await organizer.press(/^Invite/);
  await organizer.press('Tom Baker', 'checkbox');
  await organizer.screenshot('ride-invite');
  await organizer.press('Done');
  await organizer.screenshot('ride-editor');
  await organizer.press('Save');
  await organizer.sees('1 going · 1 invited');

  const friend = await openPhone(tom);
  await friend.openTab('Rides');
  await friend.press('Invited', 'radio');
  await friend.press(/Saturday café loop/);
  await friend.press("I'm going", 'radio');
  await friend.screenshot('ride');
  await expect.poll(() => organizer.text('2 going').count()).toBe(1);
});

test('a ride that was never opened shows its café stop with no signal', async () => {
  const [maya, tom] = [await newAccount(), await newAccount('Tom Baker')];
  const ride = await newRide(maya, {
    routeId: (await cafeRoute(maya)).id,
    meetLat: TOWN.lat,
    meetLng: TOWN.lng,
  });
  const phone = await openPhone(tom);
  const lastDownload = phone.page.waitForResponse(/\/pois\?rideId=/);
  await joinRide(tom, ride);
  await (await lastDownload).finished();

  await phone.openTab('Rides');
  await phone.setWorld({ airplaneMode: true });
  await phone.press(/Sunday loop/);
  await expect.poll(() => phone.text('Ashmoor Stores').count()).toBe(1);
  await phone.screenshot('ride-offline');
});
