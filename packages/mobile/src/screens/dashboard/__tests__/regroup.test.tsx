import { asSinglePage } from '@softpedal/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  ANA,
  LIVE_LINK,
  onRoad,
  phoneOnRide,
  sendRiders,
} from '../../../../dev/testing/records/liveRide';
import { RIDE_ID, TOM } from '../../../../dev/testing/records/rides';
import { press, showApp, type } from '../../../../dev/testing/showApp';

const POINTS = `/rides/${RIDE_ID}/regroup-points`;
const TOMS_POINT = {
  id: '00000000-0000-4000-8000-00000000b001',
  rideId: RIDE_ID,
  creatorId: TOM.id,
  note: 'The church',
  ...onRoad(5000),
};

async function showDashboard(ride = {}) {
  const phone = await phoneOnRide(ride);
  await phone.clock.skip(3000);
  await showApp(phone, LIVE_LINK);
  return phone;
}

const openPoint = () =>
  act(async () =>
    fireEvent.press(screen.getByLabelText('Regroup: The church'))
  );

test('a point dropped with no signal shows at once, and is sent later', async () => {
  const { clock, server, world } = await showDashboard();
  await act(async () => world.set({ airplaneMode: true }));
  await press('Drop regroup');
  await type('Note (optional)', 'The church');
  await press('Here');
  expect(screen.getByLabelText('Regroup: The church')).toBeOnTheScreen();
  await act(async () => world.set({ airplaneMode: false }));
  await act(() => clock.skip(1000));
  expect(server.callsTo(`POST ${POINTS}`)).toMatchObject([
    { body: { note: 'The church', ...onRoad(5000) } },
  ]);
});

test('a point can be dropped further along the route', async () => {
  const { server } = await showDashboard();
  await press('Drop regroup');
  await press(/^3\skm ahead/);
  const [{ body }] = server.callsTo(`POST ${POINTS}`);
  expect(body.lat).toBeCloseTo(onRoad(8000).lat, 4);
});

test('a long press drops a point on that spot', async () => {
  const { server } = await showDashboard();
  await act(async () =>
    fireEvent(screen.getByLabelText('Map'), 'longPress', onRoad(6100, 40))
  );
  await press('At the spot you pressed');
  expect(server.callsTo(`POST ${POINTS}`)).toMatchObject([
    { body: onRoad(6100, 40) },
  ]);
});

test('a point inside my zone is not sent once I heed the warning', async () => {
  const { runtime, server } = await showDashboard();
  const zone = { id: 'home', name: 'Home', radiusM: 200, ...onRoad(5000) };
  server.on('GET /zones', asSinglePage([zone]));
  await act(async () =>
    server.sockets.broadcast({ type: 'changed', topics: ['zones'] })
  );
  runtime.device.dialogs.confirm.mockResolvedValue(false);
  await press('Drop regroup');
  await press('Here');
  expect(runtime.device.dialogs.confirm).toHaveBeenCalled();
  expect(server.callsTo(`POST ${POINTS}`)).toEqual([]);
});

test('another rider’s point arrives with its roll call', async () => {
  const phone = await showDashboard();
  await act(async () => {
    phone.server.sockets.broadcast({
      type: 'regroup',
      rideId: RIDE_ID,
      points: [TOMS_POINT],
    });
    sendRiders(phone, [TOM, 5010], [ANA, 3800, { speedKmh: 18 }]);
    await phone.clock.skip(1000);
  });
  await press(/2 of 3 here, last due in 4\smin/);
  expect(screen.getByText('Due in 4 min')).toBeOnTheScreen();
});

test('the organizer can remove anyone’s point', async () => {
  const { server } = await showDashboard({ regroupPoints: [TOMS_POINT] });
  await openPoint();
  await press('Remove regroup point');
  expect(server.callsTo(`DELETE ${POINTS}/${TOMS_POINT.id}`)).toHaveLength(1);
});

test('other riders cannot remove it', async () => {
  await showDashboard({ regroupPoints: [TOMS_POINT], organizerId: ANA.id });
  await openPoint();
  expect(screen.getByText('Dropped by Tom Baker')).toBeOnTheScreen();
  expect(screen.queryByText('Remove regroup point')).toBeNull();
});

test('a roll call says how many riders are unaccounted for', async () => {
  const phone = await showDashboard({ regroupPoints: [TOMS_POINT] });
  await act(async () => {
    sendRiders(phone, [TOM, 5010, { ageMs: 90_000 }]);
    await phone.clock.skip(1000);
  });
  expect(screen.getByText('1 of 2 here · 1 unknown')).toBeOnTheScreen();
});
