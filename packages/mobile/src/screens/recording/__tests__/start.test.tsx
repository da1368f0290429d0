import { asSinglePage } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { recordingServer } from '../../../../dev/testing/records/recording';
import {
  RIDE_ID,
  sampleRide,
  STARTING_NOW,
} from '../../../../dev/testing/records/rides';
import { sampleRoute } from '../../../../dev/testing/records/routes';
import { press, showApp } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';
import { selectRecording } from '../../../store/riding/recording';

const MEETING_POINT = { lat: 50, lng: 8 };
const HOME = { lat: 50.02, lng: 8 };

const recordingOf = ({ runtime }) => selectRecording(runtime.store.getState());

async function openRide({ world = {}, ride = {}, zones = [] } = {}) {
  const server = recordingServer();
  server.on(`GET /rides/${RIDE_ID}`, sampleRide({ ...STARTING_NOW, ...ride }));
  server.on('GET /zones', asSinglePage(zones));
  const phone = await startSignedInPhone({ server, world });
  await showApp(phone, `softpedal://rides/${RIDE_ID}`);
  return phone;
}

test('Start says who will see the rider', async () => {
  await openRide();
  expect(
    await screen.findByText('Riders on this ride will see where you are.')
  ).toBeOnTheScreen();
});

test('the first Start explains before the phone prompts', async () => {
  const { world } = await openRide({
    world: { locationPermission: 'undecided' },
  });
  await press('Start');
  expect(world.get().locationPermission).toBe('undecided');
  await press('Continue');
  expect(world.get().locationPermission).toBe('always');
});

test('refusing location disables Start, with a link to Settings', async () => {
  const { world } = await openRide({
    world: { locationPermission: 'undecided', locationAnswer: 'refused' },
  });
  await press('Start');
  await press('Continue');
  await press('Open Settings');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(world.get().handovers).toMatchObject([{ to: 'settings' }]);
});

test('Start works again after location is allowed in Settings', async () => {
  const phone = await openRide({ world: { locationPermission: 'refused' } });
  await act(async () => phone.world.set({ screenOn: false }));
  await act(async () =>
    phone.world.set({ screenOn: true, locationPermission: 'always' })
  );
  await press('Start');
  await screen.findByRole('button', { name: 'Finish' });
  expect(recordingOf(phone).rideId).toBe(RIDE_ID);
});

test('refusing background location is said before the ride starts', async () => {
  const phone = await openRide({
    world: { locationPermission: 'undecided', locationAnswer: 'whileInUse' },
  });
  await press('Start');
  await press('Continue');
  expect(await screen.findByText('Keep the screen on')).toBeOnTheScreen();
  expect(recordingOf(phone)).toBeNull();
});

test('a public ride started from home first offers a zone', async () => {
  const phone = await openRide({
    world: { position: HOME },
    ride: { visibility: 'public' },
  });
  await press('Start');
  expect(await screen.findByText('Add a zone here')).toBeOnTheScreen();
  expect(recordingOf(phone)).toBeNull();
});

test.each([
  ['a private ride', { world: { position: HOME } }],
  [
    'a public ride at its meeting point',
    { world: { position: MEETING_POINT }, ride: { visibility: 'public' } },
  ],
  [
    'a public ride inside a zone',
    {
      world: { position: HOME },
      ride: { visibility: 'public' },
      zones: [{ id: 'home', name: 'Home', ...HOME, radiusM: 200 }],
    },
  ],
])('%s starts with one tap', async (_, setting) => {
  await openRide(setting);
  await press('Start');
  expect(
    await screen.findByRole('button', { name: 'Finish' })
  ).toBeOnTheScreen();
});

test('Start is disabled while another ride is being recorded', async () => {
  const { runtime } = await openRide();
  await act(() => runtime.recorder.start());
  expect(await screen.findByRole('button', { name: 'Start' })).toBeDisabled();
});

describe('a Start two days early', () => {
  const route = sampleRoute();

  async function startEarly() {
    const { startsAt } = sampleRide();
    const phone = await openRide({
      ride: { startsAt, route, routeId: route.id },
    });
    await press('Start');
    return phone;
  }

  test('asks first', async () => {
    const phone = await startEarly();
    await screen.findByText('This ride is not until Sat 9 Jan, 09:00');
    expect(recordingOf(phone)).toBeNull();
  });

  test('can start the ride all the same', async () => {
    const phone = await startEarly();
    await press('Start it now');
    await screen.findByRole('button', { name: 'Finish' });
    expect(recordingOf(phone).rideId).toBe(RIDE_ID);
  });

  test('can ride the route solo', async () => {
    const phone = await startEarly();
    await press('Ride the route solo');
    await screen.findByRole('button', { name: 'Finish' });
    expect(recordingOf(phone)).toMatchObject({ solo: true, title: route.name });
  });
});
