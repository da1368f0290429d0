import { LIMITS } from '@softpedal/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { PLUS } from '../../../../dev/testing/records/account';
import { RIDE_ID, sampleRide } from '../../../../dev/testing/records/rides';
import {
  HILL,
  MILL,
  planThrough,
  ROUTE_ID,
  sampleRoute,
  SQUARE,
} from '../../../../dev/testing/records/routes';
import {
  startPlanningPhone,
  waypointsOn,
} from '../../../../dev/testing/routeBuilder';
import { openTab, press, showApp } from '../../../../dev/testing/showApp';
import RideSummaryScreen from '../../recording/RideSummaryScreen';

const COURSE = {
  ...planThrough([SQUARE, MILL, HILL]),
  notes: [{ kind: 'gap', alongM: 0, distanceM: 11_120 }],
};
const RECORDING = { ...COURSE, riddenAt: '2026-05-28T09:00:00.000Z' };
const FILE = {
  name: 'Club_run.fit',
  sizeBytes: 3,
  readBytes: async () => Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4),
};

/** As another app's "Open with" does. */
async function openFile(answer, file = FILE) {
  const phone = await startPlanningPhone();
  phone.server.on('POST /routes/import', answer);
  await showApp(phone);
  await act(async () => phone.world.openFile(file));
  return phone;
}

async function saveRoute({ server }) {
  await press('Save route');
  await press('Save');
  await waitFor(() => expect(server.callsTo('POST /routes')).toHaveLength(1));
  return server.callsTo('POST /routes')[0].body;
}

test('a course goes to the builder, and is saved with its name, gaps and turns', async () => {
  const phone = await openFile({ ...COURSE, name: 'Sunday loop' });
  const { polyline, notes, steps } = COURSE;
  expect(await saveRoute(phone)).toMatchObject({
    name: 'Sunday loop',
    polyline,
    notes,
    steps,
  });
});

test('a file of waypoints opens as waypoints', async () => {
  const phone = await openFile({ ...COURSE, waypoints: [SQUARE, HILL] });
  await screen.findByText('Save route');
  expect(waypointsOn(phone)).toEqual([SQUARE, HILL]);
});

test('a recording used as a route is named after its file', async () => {
  const phone = await openFile(RECORDING);
  await press('Use as a route');
  expect((await saveRoute(phone)).name).toBe('Club run');
});

test('a recording added as a ride leads to its summary', async () => {
  const { server } = await openFile(RECORDING);
  server.on('POST /rides/import', sampleRide());
  await press('Add as a ride');
  const { route } = screen.UNSAFE_getByType(RideSummaryScreen).props;
  expect(route.params.rideId).toBe(RIDE_ID);
  expect(server.callsTo(`GET /rides/${RIDE_ID}`)).not.toEqual([]);
});

test('a recording that the rider had already is said to count once', async () => {
  const { server } = await openFile(RECORDING);
  server.on('POST /rides/import', { ...sampleRide(), isDuplicate: true });
  await press('Add as a ride');
  expect(await screen.findByText(/already had this ride/)).toBeOnTheScreen();
});

describe('a recording on the free plan', () => {
  async function openWithRides(rides) {
    const phone = await startPlanningPhone();
    const usage = { ...PLUS.usage, rides };
    phone.server.on('GET /me/subscription', { ...PLUS, tier: 'free', usage });
    phone.server.on('POST /routes/import', RECORDING);
    phone.world.openFile(FILE);
    await showApp(phone);
  }

  test('is promised to count as the 100th ride', async () => {
    await openWithRides(99);
    expect(await screen.findByText(/^As a ride it counts/)).toBeOnTheScreen();
  });

  test('is said not to count as the 101st', async () => {
    await openWithRides(100);
    expect(
      await screen.findByText(/does not count towards your goals/)
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^As a ride it counts/)).toBeNull();
  });
});

test('a file that launched the app is opened once the app is up', async () => {
  const phone = await startPlanningPhone();
  phone.server.on('POST /routes/import', RECORDING);
  phone.world.openFile(FILE);
  await showApp(phone);
  expect(await screen.findByText('Add as a ride')).toBeOnTheScreen();
});

test('the rider chooses among a file’s separate routes', async () => {
  const part = { distanceM: 900, thumbnail: COURSE.polyline };
  const { server } = await openFile(
    new Refusal('gpx_separate_routes', { count: 2, parts: [part, part] })
  );
  await press(/^Route 2/);
  expect(server.callsTo('POST /routes/import').at(-1).params).toEqual({
    part: 1,
  });
});

test('a refused file names the cause', async () => {
  await openFile(new Refusal('gpx_only_waypoints'));
  expect(await screen.findByText(/only a few waypoints/)).toBeOnTheScreen();
});

test('a file past the limit is refused unread', async () => {
  const readBytes = jest.fn();
  await openFile(COURSE, {
    ...FILE,
    sizeBytes: LIMITS.fileBytes + 1,
    readBytes,
  });
  await screen.findByText('A file can be up to 25 MB.');
  expect(readBytes).not.toHaveBeenCalled();
});

test('only a picked file’s own bytes are sent, even from a larger buffer', async () => {
  const documents = { pick: async () => FILE, onReceive: () => () => {} };
  const phone = await startPlanningPhone({ device: { documents } });
  await showApp(phone);
  await openTab('Routes');
  await press('Import a file');
  const [{ body }] = phone.server.callsTo('POST /routes/import');
  expect([...new Uint8Array(body)]).toEqual([1, 2, 3]);
});

test('two taps on a ride hand its course to the share sheet', async () => {
  const phone = await startPlanningPhone();
  phone.server.on(
    `GET /rides/${RIDE_ID}`,
    sampleRide({ routeId: ROUTE_ID, route: sampleRoute() })
  );
  await showApp(phone, `softpedal://rides/${RIDE_ID}`);
  await press(/^Send to bike computer/);
  await press(/^FIT course/);
  expect(phone.world.get().handovers).toEqual([
    { to: 'share', text: 'exports/Mill-and-hill.fit' },
  ]);
});
