// Android's foreground service, which keeps fixes and timers running with the
// screen off. On iOS the location watch itself does that.

import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { check, PERMISSIONS, RESULTS } from 'react-native-permissions';
import { APP_SCHEME } from '@softpedal/shared';
import { createSerialQueue } from '../../../helpers/async/serialQueue';
import type { RideService, RideServiceNotice } from '../../location';
import { toNotifee } from '../notifications';
import { isAndroid } from '../platform';

const {
  FOREGROUND_SERVICE_TYPE_LOCATION,
  FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
} = AndroidForegroundServiceType;
const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT } = PERMISSIONS.ANDROID;

/** Naming a type whose permission is missing crashes the app. */
async function permittedTypes(): Promise<AndroidForegroundServiceType[]> {
  const types = [];
  if ((await check(ACCESS_FINE_LOCATION)) === RESULTS.GRANTED)
    types.push(FOREGROUND_SERVICE_TYPE_LOCATION);
  if ((await check(BLUETOOTH_CONNECT)) === RESULTS.GRANTED)
    types.push(FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE);
  return types;
}

async function startService(notice: RideServiceNotice): Promise<void> {
  const foregroundServiceTypes = isAndroid() ? await permittedTypes() : [];
  if (foregroundServiceTypes.length === 0) return;
  const shown = toNotifee({
    ...notice,
    id: 'recording',
    channel: 'recording',
    link: APP_SCHEME,
  });
  await notifee.displayNotification({
    ...shown,
    android: {
      ...shown.android,
      asForegroundService: true,
      foregroundServiceTypes,
      ongoing: true,
    },
  });
}

export function createRideService(): RideService {
  let endTask: (() => void) | undefined;
  // JavaScript's timers run in the background only while this promise is pending.
  notifee.registerForegroundService(
    () => new Promise(resolve => (endTask = resolve))
  );

  // A stop that overtook a start would leave the service running for good.
  const inTurn = createSerialQueue();

  return {
    start: notice => inTurn(() => startService(notice)),
    stop: () =>
      inTurn(() => {
        endTask?.();
        return notifee.stopForegroundService();
      }),
  };
}
