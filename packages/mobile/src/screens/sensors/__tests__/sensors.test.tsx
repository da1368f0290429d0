import { asSinglePage } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { pairBothSensors } from '../../../../dev/testing/records/account';
import {
  CLUB_RUN,
  startClubRun,
} from '../../../../dev/testing/records/recording';
import { press, showApp } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';

const FROM_OLD_PHONE = {
  id: '00000000-0000-4000-8000-0000000000d1',
  kind: 'radar',
  deviceId: 'as-the-old-phone-knew-it',
  name: 'RTL515 20417',
  lastSeen: '2027-01-02T09:00:00.000Z',
};

async function scan({ world = {}, onAccount = [] } = {}) {
  const phone = await startSignedInPhone({ world });
  phone.server.on('GET /sensors', asSinglePage(onAccount));
  phone.server.on(/^(PUT|DELETE) \/sensors/, {});
  await showApp(phone);
  await press('Settings');
  await press(/^Sensors/);
  await press('Pair a sensor');
  await act(() => phone.clock.skip(1000));
  return phone;
}

async function pairRadar(options = {}) {
  const phone = await scan(options);
  await press(/Rear radar$/);
  await act(() => phone.clock.skip(1000));
  return phone;
}

test('a paired sensor shows its battery', async () => {
  await pairRadar();
  expect(await screen.findByText('Battery 76%')).toBeOnTheScreen();
});

test("pairing on a new phone updates the account's sensor and adds no second", async () => {
  const { server } = await pairRadar({ onAccount: [FROM_OLD_PHONE] });
  expect(
    server.calls.filter(({ route }) => route.startsWith('PUT /sensors'))
  ).toMatchObject([{ route: `PUT /sensors/${FROM_OLD_PHONE.id}` }]);
});

test('a forgotten sensor leaves the list', async () => {
  await pairRadar();
  await press('Forget RTL515 20417');
  expect(await screen.findByText('No sensors yet')).toBeOnTheScreen();
});

test('the scan starts by itself once Bluetooth is switched on', async () => {
  const { world, clock } = await scan({ world: { bluetooth: 'off' } });
  await screen.findByText(/Bluetooth is off/);
  world.set({ bluetooth: 'ready' });
  await act(() => clock.skip(2000));
  await act(() => clock.skip(1000));
  expect(screen.getByText('Crank 3381')).toBeOnTheScreen();
});

test('a refused permission says so', async () => {
  await scan({ world: { bluetooth: 'refused' } });
  expect(screen.getByText(/not allowed to use Bluetooth/)).toBeOnTheScreen();
});

test.each([
  [{ radar: 'clear' }, 'Radar clear'],
  [{ radar: 'vehicle' }, /^Vehicle at 1\d0\sm$/],
  [{ radar: 'silent' }, 'Radar lost'],
  [{ powerMeter: 'silent' }, '– W'],
])('with %j the dashboard reads %s', async (conditions, text) => {
  const phone = await startClubRun();
  await pairBothSensors(phone);
  await phone.clock.skip(1000);
  phone.world.set(conditions);
  await phone.clock.skip(3000);
  await showApp(phone, `softpedal://rides/${CLUB_RUN.id}/live`);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
