// Position fixes. The library honours only its first watcher's options, so
// there is exactly one native watch however many listen.

import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { countHolds } from '../../holds';
import type { Fix, Location } from '../../location';
import {
  permission,
  requestAlways,
  requestWhileInUse,
} from './locationPermission';
import { isAndroid } from '../platform';

const FRESH_FOR_MS = MINUTE_MS;
const WAIT_MS = 10 * SECOND_MS;

function toFix({ coords, timestamp }: GeolocationResponse): Fix {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy, speed } =
    coords;
  // "Unknown" is a negative number on iOS and zero on Android.
  const knowsHeight = altitude && (altitudeAccuracy ?? 0) >= 0;
  return {
    t: Math.round(timestamp),
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy,
    speedKmh: speed && speed > 0 ? speed * 3.6 : undefined,
    ele: knowsHeight ? altitude : undefined,
  };
}

function askProvider(
  enableHighAccuracy: boolean
): Promise<GeolocationResponse> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy,
      distanceFilter: 0,
      timeout: WAIT_MS,
      maximumAge: FRESH_FOR_MS,
    });
  });
}

/** Android uses either GPS, silent indoors, or the network, silent with no signal. */
function askForOneFix(): Promise<Fix | null> {
  const asked = [askProvider(true)];
  if (isAndroid()) asked.push(askProvider(false));
  return Promise.any(asked).then(toFix, () => null);
}

export function createLocation(): Location {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
  });

  const listeners = new Set<(fix: Fix) => void>();
  let watchId: number | null = null;
  let latest: Fix | null = null;
  let isResting = false;

  function hear(position: GeolocationResponse): void {
    const fix = toFix(position);
    // iOS marks an invalid position with a negative accuracy.
    if (fix.accuracyM < 0 || fix.t === latest?.t) return;
    latest = fix;
    listeners.forEach(onFix => onFix(fix));
  }

  function restartWatch(): void {
    if (watchId !== null) Geolocation.clearWatch(watchId);
    watchId = null;
    if (listeners.size === 0) return;
    watchId = Geolocation.watchPosition(
      hear,
      // A watch begun with location switched off never recovers on Android.
      () => isAndroid() && setTimeout(restartWatch, WAIT_MS),
      // The default filter of 100 m would hide a rider who has stopped.
      { enableHighAccuracy: !isResting, distanceFilter: 0 }
    );
  }

  return {
    permission,
    requestWhileInUse,
    requestAlways,
    async current() {
      if (!['whileInUse', 'always'].includes(await permission())) return null;
      // On iOS, asking for one fix would halt the running watch for good.
      if (watchId === null) return askForOneFix();
      return latest && Date.now() - latest.t < FRESH_FOR_MS ? latest : null;
    },
    watch(onFix) {
      listeners.add(onFix);
      if (watchId === null) restartWatch();
      return () => {
        listeners.delete(onFix);
        if (listeners.size === 0) restartWatch();
      };
    },
    // With no watch at all, iOS would freeze the app.
    restGps: countHolds(isHeld => {
      isResting = isHeld;
      restartWatch();
    }),
  };
}
