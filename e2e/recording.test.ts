import { encodeLine, HOUR_MS, MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { expect, test } from 'vitest';
import { readBatches } from '../packages/mobile/src/outbox/sampleFiles';
import { selectUnsentEntries } from '../packages/mobile/src/store/outbox';
import { newAccount } from './support/accounts';
import { openPhone } from './support/phone';
import { startPocketPhone } from './support/pocketPhone';

/** The way from the middle of the map to a café a few kilometres off. */
async function wayToCoffee({ api }) {
  const { bounds } = (await api.get('/region').expect(200)).body;
  const middle = {
    lat: (bounds.south + bounds.north) / 2,
    lng: (bounds.west + bounds.east) / 2,
  };
  const { items } = (await api.get('/pois').query(middle).expect(200)).body;
  const waypoints = [items[0], items.at(-1)].map(({ lat, lng }) => ({
    lat,
    lng,
  }));
  const plan = await api.post('/routes/plan').send({ waypoints }).expect(200);
  return { polyline: plan.body.polyline, alongM: 0, speedKmh: 27 };
}

async function rideSolo(rider, minutes) {
  const journey = await wayToCoffee(rider);
  const phone = await openPhone(rider);
  await phone.press('Start solo ride');
  await phone.screenshot('start-permissions');
  await phone.press('Continue');
  await phone.sees('Finish');
  await phone.setWorld({ journey });
  await phone.skipTime(minutes * MINUTE_MS);
  return phone;
}

test('a track and a photo from airplane mode upload after a relaunch, and show done', async () => {
  const maya = await newAccount();
  const phone = await rideSolo(maya, 1);
  await phone.setWorld({ airplaneMode: true });
  await phone.sees('Offline — saving locally');
  await phone.skipTime(4 * MINUTE_MS);
  await phone.press('More');
  await phone.press('Take a photo');
  await phone.press('Finish');
  await phone.page.getByRole('alertdialog').waitFor();
  await phone.press('Finish');
  await expect.poll(() => phone.text('Queued').count()).toBe(2);
  await phone.screenshot('summary-offline');

  await phone.relaunch();
  await phone.screenshot('home-unsent');
  await phone.press('View');
  await expect.poll(() => phone.text('Queued').count()).toBe(2);
  await phone.screenshot('uploads');
  await phone.setWorld({ airplaneMode: false });
  await expect.poll(() => phone.text('Done').count()).toBe(2);

  const [photo] = (await maya.api.get('/media')).body.items;
  const track = await maya.api.get(`/rides/${photo.rideId}/tracks/${maya.id}`);
  expect(track.body.distanceM).toBeGreaterThan(2000);
  await phone.text('Track').click();
  await phone.sees('Share to group');
  await phone.screenshot('summary');
});

test('standing still for three minutes brings a pause reminder', async () => {
  const phone = await rideSolo(await newAccount(), 1);
  expect((await phone.world()).shown).toEqual([]);
  await phone.setWorld({ journey: null });
  await phone.skipTime(3 * MINUTE_MS);
  await expect
    .poll(async () => (await phone.world()).shown)
    .toMatchObject([{ title: 'Pause your ride?' }]);
});

test('a four-hour ride with five kills and ten network cuts arrives with every sample once', async () => {
  const stepMs = 20 * SECOND_MS;
  const steps = (4 * HOUR_MS) / stepMs;
  const dice = mersenne(4);
  const moments = new Set();
  while (moments.size < 25) moments.add(uniformInt(dice, 1, steps - 1));
  const kills = [...moments].slice(0, 5);
  const signalChanges = [...moments].slice(5);

  const maya = await newAccount();
  const polyline = encodeLine([
    { lat: 50, lng: 8 },
    { lat: 52, lng: 8 },
  ]);
  let phone = await startPocketPhone(maya, {
    world: {
      skippedMs: -5 * HOUR_MS,
      journey: { polyline, alongM: 0, speedKmh: 24 },
    },
  });
  const rideId = await phone.runtime.recorder.start();
  for (let step = 0; step < steps; step++) {
    await phone.clock.skip(stepMs);
    if (signalChanges.includes(step))
      phone.world.set({ airplaneMode: !phone.world.get().airplaneMode });
    if (kills.includes(step)) phone = await phone.relaunch();
    // Keeps the skipped time from running away from the server.
    await maya.api.get('/health');
  }
  await phone.runtime.recorder.finish();
  const { device, store } = phone.runtime;
  await expect.poll(() => selectUnsentEntries(store.getState())).toEqual([]);

  const [stored] = store.getState().recording.finished;
  const recorded = (await readBatches(device.files, stored)).flat();
  const { body } = await maya.api.get(`/rides/${rideId}/tracks/${maya.id}`);
  expect(recorded.length).toBeGreaterThanOrEqual(2880);
  expect(body.samples.map(({ t }) => t)).toEqual(recorded.map(({ t }) => t));
});
