// The location permission, which each platform grants in two steps.

import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { LocationPermission } from '../../location';
import { isAndroid } from '../platform';
import { mmkv } from '../storage';

const { ANDROID, IOS } = PERMISSIONS;
// Android's check cannot tell "never asked" from "refused", so we remember.
const WAS_REFUSED = 'locationRefused';

const background = (): Permission =>
  isAndroid() ? ANDROID.ACCESS_BACKGROUND_LOCATION : IOS.LOCATION_ALWAYS;

async function readOnAndroid(): Promise<LocationPermission> {
  if ((await check(ANDROID.ACCESS_FINE_LOCATION)) !== RESULTS.GRANTED) {
    return mmkv.getBoolean(WAS_REFUSED) ? 'refused' : 'undecided';
  }
  mmkv.remove(WAS_REFUSED);
  return 'whileInUse';
}

async function readOnIos(): Promise<LocationPermission> {
  const status = await check(IOS.LOCATION_WHEN_IN_USE);
  // The library's "denied" means that it can still be asked for.
  if (status === RESULTS.DENIED) return 'undecided';
  const isPrecise =
    status === RESULTS.GRANTED && (await checkLocationAccuracy()) === 'full';
  return isPrecise ? 'whileInUse' : 'refused';
}

export async function permission(): Promise<LocationPermission> {
  const inUse = await (isAndroid() ? readOnAndroid() : readOnIos());
  if (inUse !== 'whileInUse') return inUse;
  return (await check(background())) === RESULTS.GRANTED ? 'always' : inUse;
}

export async function requestWhileInUse(): Promise<LocationPermission> {
  if (isAndroid()) {
    // Android ignores a request for precise location alone.
    const answers = await requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    mmkv.set(
      WAS_REFUSED,
      answers[ANDROID.ACCESS_FINE_LOCATION] !== RESULTS.GRANTED
    );
  } else {
    await request(IOS.LOCATION_WHEN_IN_USE);
  }
  return permission();
}

export async function requestAlways(): Promise<LocationPermission> {
  await request(background());
  return permission();
}
