// Bluetooth Low Energy, on react-native-ble-plx.

import { SECOND_MS } from '@softpedal/shared';
import { toByteArray } from 'base64-js';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Bluetooth, BluetoothState, Peripheral } from '../bluetooth';
import type { Log } from '../log';
import { isAndroid } from './platform';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
const ANDROID_PERMISSIONS = [
  PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
  PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
];

/** The library reports the end of every subscription as an error. */
const USUAL_ENDS = [
  BleErrorCode.OperationCancelled,
  BleErrorCode.DeviceDisconnected,
];

let created: BleManager | undefined;

/** Created on first use, because that is when iOS asks the rider. */
function manager(): BleManager {
  // Sensors reconnect by id, so there is nothing to do with restored state.
  created ??= new BleManager({
    restoreStateIdentifier: 'app.softpedal.sensors',
    restoreStateFunction: () => undefined,
  });
  return created;
}

function waitForKnownState(): Promise<State> {
  return new Promise(resolve => {
    const subscription = manager().onStateChange(state => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function isAllowedOnAndroid(): Promise<boolean> {
  const allGranted = (answers: object): boolean =>
    Object.values(answers).every(answer => answer === RESULTS.GRANTED);
  // Asking needs a visible screen, and a sensor also reconnects in a pocket.
  return (
    allGranted(await checkMultiple(ANDROID_PERMISSIONS)) ||
    allGranted(await requestMultiple(ANDROID_PERMISSIONS))
  );
}

async function prepare(): Promise<BluetoothState> {
  if (isAndroid() && !(await isAllowedOnAndroid())) return 'refused';
  const state = await waitForKnownState();
  if (state === State.Unauthorized) return 'refused';
  return state === State.PoweredOn ? 'ready' : 'off';
}

async function connect(
  log: Log,
  deviceId: string,
  onLost: () => void
): Promise<Peripheral> {
  const device = await manager().connectToDevice(deviceId, {
    timeout: CONNECT_TIMEOUT_MS,
  });
  const subscriptions: { remove(): void }[] = [];
  const unsubscribe = (): void =>
    subscriptions.splice(0).forEach(subscription => subscription.remove());

  async function disconnect(): Promise<void> {
    unsubscribe();
    // It rejects when the sensor has gone already, which is what we wanted.
    await device.cancelConnection().catch(() => null);
  }

  const services = await device
    .discoverAllServicesAndCharacteristics()
    .then(() => device.services())
    .catch(async error => {
      await disconnect();
      throw error;
    });
  subscriptions.push(
    device.onDisconnected(() => {
      unsubscribe();
      onLost();
    })
  );

  return {
    disconnect,
    services: services.map(({ uuid }) => uuid),
    async read({ service, uuid }) {
      const { value } = await device.readCharacteristicForService(
        service,
        uuid
      );
      return toByteArray(value ?? '');
    },
    subscribe({ service, uuid }, onPacket) {
      subscriptions.push(
        device.monitorCharacteristicForService(
          service,
          uuid,
          (error, changed) => {
            if (error && !USUAL_ENDS.includes(error.errorCode))
              log.error('listen to a sensor', error);
            if (changed?.value) onPacket(toByteArray(changed.value));
          }
        )
      );
    },
  };
}

export function createBluetooth(log: Log): Bluetooth {
  const logScanError = log.errorIn('scan for sensors');
  return {
    prepare,
    connect: (deviceId, onLost) => connect(log, deviceId, onLost),
    scan(services, onAdvert) {
      manager()
        .startDeviceScan(services, null, (error, found) => {
          if (error) logScanError(error);
          if (!found) return;
          onAdvert({
            deviceId: found.id,
            name: found.localName ?? found.name,
            services: found.serviceUUIDs ?? [],
          });
        })
        .catch(logScanError);
      return () => {
        manager().stopDeviceScan().catch(logScanError);
      };
    },
  };
}
