import { Refusal } from '../../../dev/testing/fakeServer';
import { pairBothSensors } from '../../../dev/testing/records/account';
import {
  finishedTrack,
  rideFor,
  startClubRun,
} from '../../../dev/testing/records/recording';
import { startSignedInPhone } from '../../../dev/testing/testPhone';
import { leaveAccount } from '../../runtime/session';
import { selectUnsentEntries } from '../../store/outbox';
import {
  selectPowerW,
  selectVehicleDistancesM,
} from '../../store/riding/sensorReadings';
import { forgetSensor, pairSensor } from '../pairing';

const read = (phone, select) => select(phone.runtime.store.getState());

async function rideWithSensors() {
  const phone = await startClubRun();
  await pairBothSensors(phone);
  await phone.clock.skip(1000);
  return phone;
}

function live(phone, conditions, ms) {
  phone.world.set(conditions);
  return phone.clock.skip(ms);
}

test('sensors are left alone while no ride runs', async () => {
  const phone = await startSignedInPhone();
  await pairBothSensors(phone);
  await phone.clock.skip(2000);
  expect(read(phone, selectPowerW)).toBeNull();
});

test("watts go into the ride's samples", async () => {
  const phone = await rideWithSensors();
  await rideFor(phone, 20_000);
  expect((await finishedTrack(phone)).at(-1).powerW).toBeGreaterThan(180);
});

test('watts are gone three seconds after the meter falls silent', async () => {
  const phone = await rideWithSensors();
  await live(phone, { powerMeter: 'silent' }, 3000);
  expect(read(phone, selectPowerW)).toBeNull();
});

test('a radar that sees nothing reads clear', async () => {
  expect(read(await rideWithSensors(), selectVehicleDistancesM)).toEqual([]);
});

test('a silent radar never reads clear, also across reconnecting', async () => {
  const phone = await rideWithSensors();
  await live(phone, { radar: 'silent' }, 3000);
  const readings = new Set();
  phone.runtime.watch(selectVehicleDistancesM, now => readings.add(now));
  await phone.clock.skip(60_000);
  expect([...readings]).toEqual([null]);
});

test('a vehicle sounds its tone with the screen off', async () => {
  const phone = await rideWithSensors();
  await live(phone, { radar: 'vehicle', screenOn: false }, 2000);
  expect(phone.world.get().tones).toMatchObject([{ tone: 'vehicle' }]);
});

describe('the "Radar lost" notification', () => {
  const isShown = ({ world }) =>
    world.get().shown.some(({ title }) => title === 'Radar lost');

  test('shows when the radar stops mid-ride', async () => {
    const phone = await rideWithSensors();
    await live(phone, { radar: 'silent', screenOn: false }, 13_000);
    expect(isShown(phone)).toBe(true);
  });

  test('comes with its tone', async () => {
    const phone = await rideWithSensors();
    await live(phone, { radar: 'silent', screenOn: false }, 13_000);
    expect(phone.world.get().tones).toMatchObject([{ tone: 'radarLost' }]);
  });

  test('shows after Resume when the radar went off during the pause', async () => {
    const phone = await rideWithSensors();
    await phone.runtime.recorder.pause();
    await live(phone, { radar: 'outOfRange' }, 20_000);
    await phone.runtime.recorder.resume();
    await phone.clock.skip(10_000);
    expect(isShown(phone)).toBe(true);
  });

  test('goes when the radar is back', async () => {
    const phone = await rideWithSensors();
    await live(phone, { radar: 'silent' }, 13_000);
    await live(phone, { radar: 'clear' }, 1000);
    expect(isShown(phone)).toBe(false);
  });

  test('is not shown for a radar that is switched off during a pause', async () => {
    const phone = await rideWithSensors();
    await phone.runtime.recorder.pause();
    await live(phone, { radar: 'outOfRange' }, 20_000);
    expect(isShown(phone)).toBe(false);
  });
});

test('a connection that stays silent is made anew', async () => {
  const phone = await rideWithSensors();
  const connect = jest.spyOn(phone.runtime.device.bluetooth, 'connect');
  await live(phone, { radar: 'silent' }, 40_000);
  expect(connect).toHaveBeenCalledTimes(1);
});

test('each vehicle vibrates the phone once, with the screen off', async () => {
  const phone = await rideWithSensors();
  // Each takes 14 seconds to come up and pass.
  await live(phone, { radar: 'vehicle', screenOn: false }, 20_000);
  expect(phone.world.get().vibrations).toBe(2);
});

test('a sensor that comes back into range is read again', async () => {
  const phone = await rideWithSensors();
  await live(phone, { radar: 'outOfRange' }, 60_000);
  await live(phone, { radar: 'clear' }, 11_000);
  expect(read(phone, selectVehicleDistancesM)).toEqual([]);
});

test('tries at a sensor out of range grow further apart', async () => {
  const phone = await rideWithSensors();
  await live(phone, { radar: 'outOfRange' }, 30_000);
  const connect = jest.spyOn(phone.runtime.device.bluetooth, 'connect');
  await phone.clock.skip(30_000);
  expect(connect).toHaveBeenCalled();
  expect(connect.mock.calls.length).toBeLessThanOrEqual(6);
});

test('a relaunch mid-ride connects the remembered sensors', async () => {
  const phone = await (await rideWithSensors()).relaunch();
  await phone.clock.skip(1000);
  expect(read(phone, selectPowerW)).toBeGreaterThan(0);
});

test.each([
  ['Finish', runtime => runtime.recorder.finish()],
  ['signing out', leaveAccount],
])('%s lets go of the radar', async (_, end) => {
  const phone = await rideWithSensors();
  await end(phone.runtime);
  await live(phone, { radar: 'vehicle' }, 15_000);
  expect(phone.world.get().vibrations).toBe(0);
});

test('a device with neither service is not paired', async () => {
  const { runtime } = await startSignedInPhone();
  runtime.device.bluetooth.connect = async () => ({
    services: [],
    disconnect: async () => undefined,
  });
  const watch = { deviceId: 'watch', name: 'Watch', services: [] };
  expect(await pairSensor(runtime, watch)).toBe('unsupported');
});

test('forgetting what another phone forgot first leaves no failed upload', async () => {
  const phone = await startSignedInPhone();
  phone.server.on('DELETE /sensors/gone', new Refusal('not_found'));
  await forgetSensor(phone.runtime, 'gone');
  await phone.clock.skip(0);
  expect(read(phone, selectUnsentEntries)).toEqual([]);
});
