import { metresBetween } from '@softpedal/shared';
import { onRoad } from '../../../../dev/testing/records/liveRide';
import { metresPerPoint, uncoverPins } from '../uncoverPins';

const VIEW = { zoom: 14, heading: 0 };
const pinsAt = (...places) =>
  places.map(northM => ({ position: onRoad(northM), size: 32 }));

test('pins that are clear of each other stay where they are', () => {
  expect(uncoverPins(pinsAt(0, 200), VIEW)).toEqual(pinsAt(0, 200));
});

test('the last pin never moves', () => {
  expect(uncoverPins(pinsAt(20, 0), VIEW)[1]).toEqual(pinsAt(0)[0]);
});

test('no two pins of a heap are left touching', () => {
  const pins = uncoverPins(pinsAt(0, 0, 30, -30, 150, 0), VIEW);
  const gaps = pins.flatMap((pin, index) =>
    pins
      .slice(0, index)
      .map(other => metresBetween(pin.position, other.position))
  );
  expect(Math.min(...gaps) / metresPerPoint(14, onRoad(0))).toBeGreaterThan(
    31.9
  );
});
