import { runOn } from './nativeMocks';
import { BleManager } from 'react-native-ble-plx';
import { bluetooth } from '../bluetooth';

const POWER = { service: '1818', uuid: '2a63' };
const subscription = { remove: jest.fn() };
const sensor = {
  discoverAllServicesAndCharacteristics: jest.fn(async () => sensor),
  services: async () => [{ uuid: POWER.service }],
  onDisconnected: jest.fn(() => subscription),
  monitorCharacteristicForService: jest.fn(() => subscription),
  cancelConnection: jest.fn(async () => sensor),
};
BleManager.mockImplementation(() => ({
  connectToDevice: async () => sensor,
  onStateChange(onState) {
    setImmediate(() => ['Unknown', 'PoweredOn'].forEach(onState));
    return subscription;
  },
}));

test('it is ready once the radio has powered on', async () => {
  expect(await bluetooth.prepare()).toBe('ready');
});

test("without Android's permissions it is refused", async () => {
  runOn('android');
  expect(await bluetooth.prepare()).toBe('refused');
});

test('packets arrive as bytes, and empty ones are skipped', async () => {
  const packets = [];
  const peripheral = await bluetooth.connect('id', jest.fn());
  peripheral.subscribe(POWER, packet => packets.push([...packet]));
  const [, , onChange] = sensor.monitorCharacteristicForService.mock.lastCall;
  onChange(null, { value: null });
  onChange(null, { value: 'AAD7/w==' });
  expect(packets).toEqual([[0, 0, 0xfb, 0xff]]);
});

test('a lost sensor is reported', async () => {
  const onLost = jest.fn();
  await bluetooth.connect('id', onLost);
  sensor.onDisconnected.mock.lastCall[0]();
  expect(onLost).toHaveBeenCalled();
});

test('a sensor whose services cannot be read is let go', async () => {
  sensor.discoverAllServicesAndCharacteristics.mockRejectedValueOnce(
    new Error('Gone')
  );
  await expect(bluetooth.connect('id', jest.fn())).rejects.toThrow('Gone');
  expect(sensor.cancelConnection).toHaveBeenCalled();
});
