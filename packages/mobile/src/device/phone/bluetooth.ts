// Bluetooth Low Energy, on react-native-ble-plx.

import { SECOND_MS } from '@softpedal/shared';
import { toByteArray } from 'base64-js';
import { BleManager, State } from 'react-native-ble-plx';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Bluetooth } from '../bluetooth';
import { isAndroid } from './platform';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
const ANDROID_PERMISSIONS = [
  PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
  PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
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

export const bluetooth: Bluetooth = {
  async prepare() {
    if (isAndroid() && !(await isAllowedOnAndroid())) return 'refused';
    const state = await waitForKnownState();
    if (state === State.Unauthorized) return 'refused';
    return state === State.PoweredOn ? 'ready' : 'off';
  },

  scan(services, onAdvert) {
    void manager().startDeviceScan(services, null, (_error, found) => {
      if (!found) return;
      onAdvert({
        deviceId: found.id,
        name: found.localName ?? found.name,
        services: found.serviceUUIDs ?? [],
      });
    });
    return () => {
      void manager().stopDeviceScan();
    };
  },

  async connect(deviceId, onLost) {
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
            (_error, changed) => {
              if (changed?.value) onPacket(toByteArray(changed.value));
            }
          )
        );
      },
    };
  },
};
