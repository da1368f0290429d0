import { decodeLine, encodeLine } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { samplePlace } from '../packages/server/dev/sampleRegion';
import { newRide } from '../packages/server/dev/testing/rides';
import {
  gpxOf,
  gpxTrack,
  savedRoute,
} from '../packages/server/dev/testing/routes';
import { newAccount } from './support/accounts';
import { openPhone } from './support/phone';

const IN_TOWN = {
  world: { position: samplePlace('Port Merrow'), locationPermission: 'always' },
};
const LOOP = ['Port Merrow', 'Cobley', 'Orrin', 'Highmere', 'Port Merrow'].map(
  samplePlace
);

async function saveAs(phone, name, toast = 'Saved to your routes') {
  await phone.press('Save route');
  await phone.type('Name', name);
  await phone.screenshot('route-save');
  await phone.press('Save');
  await phone.sees(toast);
}

async function newestRouteOf({ api }) {
  const [{ id }] = (await api.get('/routes')).body.items;
  return (await api.get(`/routes/${id}`)).body;
}

test('a route built from three waypoints appears in the library with its distance, climb and time', async () => {
  const maya = await newAccount();
  const phone = await openPhone(maya, IN_TOWN);
  await phone.openTab('Routes');
  await phone.press('Build a route');
  await phone.sees('Tap the map to start');
  await phone.screenshot('builder-empty');
  const taps = [
    [195, 260],
    [160, 190],
    [235, 200],
  ];
  for (const [index, [x, y]] of taps.entries()) {
    await phone.page
      .getByLabel('Map', { exact: true })
      .tap({ position: { x, y } });
    await phone.marker(`Waypoint ${index + 1}`).waitFor();
  }
  await saveAs(phone, 'Round the town');

  const { waypoints, distanceM, gainM, estSeconds } = await newestRouteOf(maya);
  expect(waypoints).toHaveLength(3);
  const row = phone.page.getByRole('button', { name: 'Round the town' });
  expect((await row.innerText()).replaceAll('\u00a0', ' ')).toContain(
    `${(distanceM / 1000).toFixed(1)} km · ${gainM} m climb · ${Math.round(estSeconds / 60)} min`
  );
});

test('a GPX file is saved with its own line', async () => {
  const maya = await newAccount();
  const planned = await maya.api.post('/routes/plan').send({ waypoints: LOOP });
  const besideTheRoad = decodeLine(planned.body.polyline).map(
    ({ lat, lng }) => ({ lat: lat + 0.00004, lng })
  );
  const phone = await openPhone(maya);
  await phone.openTab('Routes');

  const picker = phone.page.waitForEvent('filechooser');
  await phone.press('Import a file');
  await (
    await picker
  ).setFiles({
    name: 'Club_run.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(gpxOf(gpxTrack(besideTheRoad))),
  });
  await saveAs(phone, 'Club run');

  expect((await newestRouteOf(maya)).polyline).toBe(encodeLine(besideTheRoad));
});

test('dragging along the elevation chart moves a dot on the map', async () => {
  const maya = await newAccount();
  await savedRoute(maya, { name: 'Café loop', waypoints: LOOP });
  const { page, ...phone } = await openPhone(maya);
  await phone.openTab('Routes');
  await phone.text('Café loop').click();
  const chart = page.getByRole('slider', { name: 'Elevation' });
  const dot = page.getByRole('img', { name: /^km/ });

  await chart.hover({ position: { x: 20, y: 30 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 40, y: 30 } });
  await chart.hover({ position: { x: 60, y: 30 } });
  const early = await dot.getAttribute('data-position');
  await chart.hover({ position: { x: 200, y: 30 } });

  await expect.poll(() => dot.getAttribute('data-position')).not.toBe(early);
  await phone.screenshot('route');
});

test("the best stop of a ride is added to the ride's route from the Coffee tab", async () => {
  const maya = await newAccount();
  const route = await savedRoute(maya, { name: 'Café loop', waypoints: LOOP });
  const startsAt = new Date(
    new Date().setUTCHours(24 + 9, 0, 0, 0)
  ).toISOString();
  const ride = await newRide(maya, {
    routeId: route.id,
    startsAt,
    visibility: 'private',
  });
  const stops = await maya.api.get('/pois').query({ rideId: ride.id });
  const best = stops.body.items.find(stop => stop.recommendation?.rank === 1);
  const phone = await openPhone(maya, IN_TOWN);

  await phone.openTab('Coffee');
  await phone.sees('Best stop');
  await phone.screenshot('coffee');
  await phone.text('Best stop').first().click();
  await phone.sees(/^Open when you arrive/);
  await phone.screenshot('stop');
  await phone.press('Add as waypoint');
  await phone.sees('Elevation');
  await phone.screenshot('builder');
  await saveAs(phone, 'Café loop', /The ride now takes this route/);

  const { waypoints } = await newestRouteOf(maya);
  expect(waypoints.slice(1, -1).map(({ poiId }) => poiId)).toContain(best.id);
});

test('a café ride of a chosen length is planned in seven taps from the Routes tab', async () => {
  const maya = await newAccount();
  const phone = await openPhone(maya, IN_TOWN);
  await phone.openTab('Routes');

  await phone.press('Find a loop');
  await phone.press(/^50.km$/);
  await phone.page.getByRole('radio', { name: /^40.km$/ }).click();
  await phone.sees('open when you arrive');
  await phone.screenshot('find-loop');
  await phone.press('Use this loop');
  await phone.press('Save and plan the ride');
  await phone.press('Save');
  await phone.sees('Plan a ride');
  const planned = phone.page.waitForResponse(
    answer => answer.url().endsWith('/rides') && answer.status() === 201
  );
  await phone.press('Save');

  const { routeId } = await (await planned).json();
  const { steps } = (await maya.api.get(`/routes/${routeId}`)).body;
  expect(steps.filter(step => step.manoeuvre === 'stop')).toHaveLength(1);
});
