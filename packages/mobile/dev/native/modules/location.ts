// The geolocation and permission libraries, in front of the stand-in GPS.

import type { Unsubscribe } from '@softpedal/shared';
import type { Fix } from '../../../src/device/location';
import { createLocation } from '../../standIns/location';
import type { Host, NativeModules } from '../host';

const POSITION_UNAVAILABLE = 2;

function toPosition({ t, lat, lng, accuracyM, speedKmh = 0 }: Fix): object {
  return {
    timestamp: t,
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy: accuracyM,
      speed: speedKmh / 3.6,
    },
  };
}

function permissionsModule({ world }: Host): object {
  function statusOf(permission: string): string {
    const isForBackground = /BACKGROUND_LOCATION|LOCATION_ALWAYS/.test(
      permission
    );
    return isForBackground && world.get().locationPermission !== 'always'
      ? 'blocked'
      : 'granted';
  }
  const check = async (permission: string): Promise<string> =>
    statusOf(permission);
  const checkMultiple = async (permissions: string[]): Promise<object> =>
    Object.fromEntries(permissions.map(name => [name, statusOf(name)]));

  return {
    check,
    checkMultiple,
    request: check,
    requestMultiple: checkMultiple,
    checkLocationAccuracy: async () => 'full',
  };
}

export function locationModules(host: Host): NativeModules {
  const gps = createLocation(host.world, host.clock);
  let stopWatching: Unsubscribe | undefined;
  return {
    RNPermissions: permissionsModule(host),
    RNCGeolocation: {
      startObserving() {
        stopWatching = gps.watch(fix =>
          host.emit('geolocationDidChange', toPosition(fix))
        );
      },
      stopObserving: () => stopWatching?.(),
      async getCurrentPosition(
        _options: object,
        onPosition: (position: object) => void,
        onError: (error: object) => void
      ) {
        const fix = await gps.current();
        if (fix) onPosition(toPosition(fix));
        else onError({ code: POSITION_UNAVAILABLE });
      },
    },
  };
}
