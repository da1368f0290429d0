import {
  decodeLine,
  distancesAlong,
  metresBetween,
  moveBy,
  pointAlong,
} from '@softpedal/shared';
import { expect, onTestFinished, test } from 'vitest';
import { joinRide, newRide, press } from '../packages/server/dev/testing/rides';
import { savedRoute } from '../packages/server/dev/testing/routes';
import { connect } from '../packages/server/dev/testing/sockets';
import { newAccount, server } from './support/accounts';
import { openPhone } from './support/phone';

/** A ride across the region, between the stops nearest to two of its corners. */
async function planRide(organizer) {
  const { centre } = (await organizer.api.get('/region')).body;
  const waypoints = [];
  for (const offset of [
    { eastM: 0, northM: 3500 },
    { eastM: 500, northM: -5000 },
  ]) {
    const stops = await organizer.api
      .get('/pois')
      .query(moveBy(centre, offset));
    const [{ lat, lng }] = stops.body.items;
    waypoints.push({ lat, lng });
  }
  const route = await savedRoute(organizer, { polyline: undefined, waypoints });
  const points = decodeLine(route.polyline);
  const distances = distancesAlong(points);
  const ride = await newRide(organizer, {
    title: 'Saturday café ride',
    routeId: route.id,
    meetLat: points[0].lat,
    meetLng: points[0].lng,
  });
  return { ride, route, at: alongM => pointAlong(points, distances, alongM) };
}

async function pressStart(account, ride, position) {
  const phone = await openPhone(account, {
    world: { position, locationPermission: 'always' },
  });
  await phone.openLink(`softpedal://rides/${ride.id}`);
  await phone.press('Start');
  return phone;
}

/** A rider with no phone, who reports from one place every two seconds. */
async function sendOut(name, ride, position, speedKmh) {
  const rider = await newAccount(name);
  await press(rider, ride, 'start');
  const socket = await connect(server, rider);
  const timer = setInterval(() => {
    const sample = { ...position, t: Date.now(), speedKmh, hidden: false };
    socket.send({ type: 'location', rideId: ride.id, sample });
  }, 2000);
  onTestFinished(() => clearInterval(timer));
  return socket;
}

test('a rider’s marker moves on another phone within 10 s', async () => {
  const [maya, tom] = [await newAccount(), await newAccount('Tom Baker')];
  const { ride, route, at } = await planRide(maya);
  await joinRide(tom, ride);
  const mayasPhone = await pressStart(maya, ride, at(0));
  const tomsPhone = await pressStart(tom, ride, at(80));
  const marker = mayasPhone.marker('Tom Baker');

  async function metresMoved() {
    const position = await marker.getAttribute('data-position');
    const [lat, lng] = position.split(',').map(Number);
    return metresBetween(at(80), { lat, lng });
  }
  expect(await metresMoved()).toBeLessThan(2);

  await tomsPhone.setWorld({
    journey: { polyline: route.polyline, alongM: 80, speedKmh: 25 },
  });
  await expect.poll(metresMoved, { timeout: 10_000 }).toBeGreaterThan(4);
});

test('a rider sees who is off the back, signals, and calls a regroup', async () => {
  const maya = await newAccount();
  const { ride, at } = await planRide(maya);
  const phone = await pressStart(maya, ride, at(3000));
  await phone.press('Start anyway');
  await sendOut('Jo Okafor', ride, at(3010), 24);
  await sendOut('Ewan Price', ride, at(2990), 24);
  await sendOut('Ana Kovac', ride, at(2590), 24);
  const tomsSocket = await sendOut('Tom Baker', ride, at(1800), 18);

  await phone.sees('3 together · 1 at 1 min · 1 may need help');
  await phone.sees('May need help');
  await phone.screenshot('dashboard');

  await phone.press('Signal');
  await phone.page.getByText(/km by the short way/).waitFor();
  await phone.screenshot('dashboard-signal');
  await phone.press('Mechanical');
  await tomsSocket.waitForRider(maya, view => view.signal === 'mechanical');
  await phone.press('Take it back');

  await phone.press('Next turn');
  await phone.sees('Coming up');
  await phone.screenshot('dashboard-turns');
  await phone.press('Close');

  await phone.press('Drop regroup');
  await phone.type('Note (optional)', 'By the church');
  await phone.screenshot('dashboard-drop-regroup');
  await phone.press('Here');
  const { points } = await tomsSocket.waitFor('regroup');
  expect(points).toMatchObject([{ note: 'By the church' }]);

  await phone.press('Show the whole group');
  const rollCall = phone.text('3 of 5 here, last due in 4 min');
  await rollCall.waitFor();
  await phone.screenshot('dashboard-group');
  await rollCall.click();
  await phone.sees('Due in 1 min');
  await phone.screenshot('dashboard-roll-call');
  await phone.press('Remove regroup point');
  await tomsSocket.waitFor('regroup', frame => frame.points.length === 0);
});
