import { runOn } from './nativeMocks';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';
import { createBluetooth } from '../bluetooth';

const logged = [];
const bluetooth = createBluetooth({
  error: task => logged.push(task),
  errorIn: task => () => logged.push(task),
});
beforeEach(() => {
  logged.length = 0;
});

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
  startDeviceScan: async (_services, _options, onFound) =>
    onFound({ errorCode: BleErrorCode.ScanStartFailed }, null),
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

test('a scan that fails is logged', () => {
  bluetooth.scan([POWER.service], jest.fn());
  expect(logged).toEqual(['scan for sensors']);
});

test.each([
  ['CharacteristicNotifyChangeFailed', ['listen to a sensor']],
  ['OperationCancelled', []],
  ['DeviceDisconnected', []],
])('a subscription that ends with %s logs %j', async (name, tasks) => {
  const peripheral = await bluetooth.connect('id', jest.fn());
  peripheral.subscribe(POWER, jest.fn());
  const [, , onChange] = sensor.monitorCharacteristicForService.mock.lastCall;
  onChange({ errorCode: BleErrorCode[name] }, null);
  expect(logged).toEqual(tasks);
});
