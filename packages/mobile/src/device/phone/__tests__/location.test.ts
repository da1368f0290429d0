import {
  grant,
  grantLocation,
  mockPermissions,
  PLATFORMS,
  runOn,
} from './nativeMocks';
import Geolocation from '@react-native-community/geolocation';
import { checkLocationAccuracy } from 'react-native-permissions';
import { createLocation } from '../location/location';

function watched() {
  const location = createLocation();
  const fixes = [];
  const stop = location.watch(fix => fixes.push(fix));
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  const report = (coords = {}) =>
    onPosition({
      timestamp: Date.now() + 0.4,
      coords: { latitude: 50, longitude: 8, accuracy: 5, speed: 10, ...coords },
    });
  return { location, fixes, stop, report };
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => runOn(platform));

  test('the permission is undecided before it is asked for', async () => {
    expect(await createLocation().permission()).toBe('undecided');
  });

  test('with the background refused it is while in use', async () => {
    grantLocation();
    expect(await createLocation().requestAlways()).toBe('whileInUse');
  });

  test('with both granted it is always', async () => {
    grantLocation();
    grant('LOCATION_ALWAYS', 'ACCESS_BACKGROUND_LOCATION');
    expect(await createLocation().permission()).toBe('always');
  });

  test('there is no current position without permission', async () => {
    expect(await createLocation().current()).toBeNull();
  });
});

test('reduced accuracy on iOS counts as refused', async () => {
  grantLocation();
  checkLocationAccuracy.mockResolvedValueOnce('reduced');
  expect(await createLocation().permission()).toBe('refused');
});

test('approximate location on Android counts as refused', async () => {
  runOn('android');
  grant('ACCESS_COARSE_LOCATION');
  expect(await createLocation().requestWhileInUse()).toBe('refused');
});

test('a one-time grant on Android can be asked for again when it ends', async () => {
  runOn('android');
  grantLocation();
  await createLocation().requestWhileInUse();
  mockPermissions.clear();
  expect(await createLocation().permission()).toBe('undecided');
});

test('the watch asks for fixes even when the rider stands still', () => {
  watched();
  expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

test('a resting GPS leaves a rough watch running', () => {
  watched().location.restGps();
  expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: false,
    distanceFilter: 0,
  });
});

test('speed arrives in km/h', () => {
  const { fixes, report } = watched();
  report({ speed: 10 });
  expect(fixes[0].speedKmh).toBe(36);
});

test.each([-1, 0])('a speed of %i means unknown', speed => {
  const { fixes, report } = watched();
  report({ speed });
  expect(fixes[0].speedKmh).toBeUndefined();
});

test('two listeners share one native watch', () => {
  watched().location.watch(jest.fn());
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('the native watch ends with its last listener', () => {
  watched().stop();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('during a watch the current position is its latest fix', async () => {
  grantLocation();
  const { location, report } = watched();
  report();
  expect(await location.current()).toMatchObject({ lat: 50, lng: 8 });
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
  ['GPS', true],
  ['the network', false],
])('on Android %s alone gives the current position', async (_, isGps) => {
  runOn('android');
  grantLocation();
  Geolocation.getCurrentPosition.mockImplementation((found, failed, options) =>
    options.enableHighAccuracy === isGps
      ? found({ timestamp: 1, coords: { latitude: 50, longitude: 8 } })
      : failed()
  );
  expect(await createLocation().current()).toMatchObject({ lat: 50, lng: 8 });
});
