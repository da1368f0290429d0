import { MINUTE_MS } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  recordingServer,
  rideFor,
} from '../../../../dev/testing/records/recording';
import { sampleRide } from '../../../../dev/testing/records/rides';
import { press, showApp, type } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';

/** Rides 1.2 km solo, relaunches, and opens the ride's summary. */
async function openSummary({ airplaneMode = false, saved = true } = {}) {
  const rider = await startSignedInPhone({ server: recordingServer() });
  rider.world.set({ airplaneMode });
  const id = await rider.runtime.recorder.start();
  const ride = sampleRide({ id, title: 'Morning ride', solo: true, saved });
  rider.server.on(`GET /rides/${id}`, ride);
  await rideFor(rider, 3 * MINUTE_MS);
  await rider.runtime.recorder.finish();
  const phone = await rider.relaunch();
  await showApp(phone, `softpedal://rides/${id}/summary`);
  return { ...phone, id };
}

test('the summary shows the ride with no signal, after a relaunch', async () => {
  await openSummary({ airplaneMode: true });
  expect(await screen.findByLabelText('Distance: 1.2 km')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test('a name given with no signal reaches the server later', async () => {
  const { clock, id, server, world } = await openSummary({
    airplaneMode: true,
  });
  await type('Ride name', ' Round the mill ');
  await press('Save');
  await act(async () => world.set({ airplaneMode: false }));
  await act(() => clock.skip(0));
  expect(server.callsTo(`PATCH /rides/${id}`).at(-1).body).toEqual({
    title: 'Round the mill',
  });
});

test.each([
  ['with a signal', false, 'Ride saved'],
  ['with no signal', true, 'Saved on this phone, and not uploaded yet'],
])('Save %s says where the ride is', async (_when, airplaneMode, words) => {
  await openSummary({ airplaneMode });
  await press('Save');
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('a ride past the limit is marked, and its Save opens the Paywall', async () => {
  const { id, server } = await openSummary({ saved: false });
  server.on(
    `POST /rides/${id}/save`,
    new Refusal('tier_limit', { allowance: 'rides' })
  );
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByText('Softpedal Plus')).toBeOnTheScreen();
});

test('a refused photo shows why, and Retry gets it done', async () => {
  const { server } = await openSummary();
  server.on('POST /media', new Refusal('tier_limit'));
  await press('Add photo');
  await press('Choose from library');
  await screen.findByText('Your plan has no room for more.');
  server.on('POST /media', {});
  await press('Retry');
  expect(server.callsTo('POST /media')).toHaveLength(2);
  expect(screen.queryByText('Failed')).toBeNull();
});

test('deleting a ride deletes its photo that was never uploaded', async () => {
  const { disk, id, server } = await openSummary();
  const photos = () =>
    [...disk.files.keys()].filter(name => name.startsWith('media/'));
  server.on('POST /media', new Refusal('tier_limit'));
  server.on(`DELETE /rides/${id}`, {});
  await press('Add photo');
  await press('Choose from library');
  expect(photos()).toHaveLength(1);

  await press('More');
  await press('Delete ride');
  expect(photos()).toEqual([]);
});

test('the track is exported as a GPX file with its name', async () => {
  const { world } = await openSummary();
  await press('More');
  await press('Export GPX');
  expect(world.get().handovers).toEqual([
    { to: 'share', text: expect.stringMatching(/Morning.ride\.gpx$/i) },
  ]);
});
