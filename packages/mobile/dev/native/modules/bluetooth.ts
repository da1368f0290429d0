// The Bluetooth library, in front of the stand-in radar and power meter.

import type { Unsubscribe } from '@softpedal/shared';
import type { Peripheral } from '../../../src/device/bluetooth';
import { createBluetooth } from '../../standIns/bluetooth';
import type { Host, NativeModules } from '../host';

const EVENTS = [
  'DisconnectionEvent',
  'ReadEvent',
  'RestoreStateEvent',
  'ScanEvent',
  'StateChangeEvent',
];

function toCharacteristic(bytes: Uint8Array): object {
  return { value: Buffer.from(bytes).toString('base64') };
}

export function bluetoothModules({ clock, emit, world }: Host): NativeModules {
  const radio = createBluetooth(world, clock);
  const peripherals = new Map<string, Peripheral>();
  let stopScan: Unsubscribe | undefined;

  function connected(id: string): Peripheral {
    const peripheral = peripherals.get(id);
    if (!peripheral) throw new Error(`Device ${id} is not connected.`);
    return peripheral;
  }

  function reportLost(id: string): void {
    peripherals.delete(id);
    emit('DisconnectionEvent', [null, { id }]);
  }

  return {
    BlePlx: {
      ...Object.fromEntries(EVENTS.map(event => [event, event])),
      state: async () => 'PoweredOn',
      async startDeviceScan(wanted: string[]) {
        stopScan = radio.scan(wanted, ({ deviceId: id, name, services }) =>
          emit('ScanEvent', [null, { id, name, serviceUUIDs: services }])
        );
      },
      stopDeviceScan: async () => stopScan?.(),
      isDeviceConnected: async (id: string) => peripherals.has(id),
      async connectToDevice(id: string) {
        peripherals.set(id, await radio.connect(id, () => reportLost(id)));
        return { id };
      },
      async cancelDeviceConnection(id: string) {
        await connected(id).disconnect();
        reportLost(id);
        return { id };
      },
      discoverAllServicesAndCharacteristicsForDevice: async (id: string) => ({
        id,
      }),
      servicesForDevice: async (id: string) =>
        connected(id).services.map(uuid => ({ uuid })),
      readCharacteristicForDevice: async (
        id: string,
        service: string,
        uuid: string
      ) => toCharacteristic(await connected(id).read({ service, uuid })),
      monitorCharacteristicForDevice(
        id: string,
        service: string,
        uuid: string,
        transactionId: string
      ) {
        connected(id).subscribe({ service, uuid }, bytes =>
          emit('ReadEvent', [null, toCharacteristic(bytes), transactionId])
        );
        // The library stops listening when this settles.
        return new Promise(() => undefined);
      },
    },
  };
}
