import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween, moveBy } from '../../geometry/distance';
import { isInsideZone, shiftZoneCentre, touchesZone } from '../zones';

const DOOR = { lat: 50, lng: 8 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('a zone ends at its radius', () => {
  const zones = [{ ...DOOR, radiusM: 200 }];
  const north = northM => moveBy(DOOR, { eastM: 0, northM });
  expect(isInsideZone(north(199), zones)).toBe(true);
  expect(isInsideZone(north(201), zones)).toBe(false);
});

test('a straight line touches a zone that lies between its ends', () => {
  const zones = [{ ...DOOR, radiusM: 200 }];
  const passing = northM =>
    [-900, 900].map(eastM => moveBy(DOOR, { eastM, northM }));
  expect(touchesZone(passing(190), zones)).toBe(true);
  expect(touchesZone(passing(210), zones)).toBe(false);
});

test('a lone point touches the zone that it is in', () => {
  expect(touchesZone([DOOR], [{ ...DOOR, radiusM: 200 }])).toBe(true);
});

test('a centre is never shifted by more than half the radius', () => {
  fc.assert(
    fc.property(
      fc.record({ lat: between(-80, 80), lng: between(-180, 180) }),
      fc.integer({ min: 100, max: 1000 }),
      fc.tuple(between(0, 1), between(0, 1)),
      (pressed, radiusM, draws) => {
        const centre = shiftZoneCentre(pressed, radiusM, draws);
        expect(metresBetween(pressed, centre)).toBeLessThan(radiusM / 2 + 1);
      }
    ),
    { seed: 5 }
  );
});

test('shifted centres do not crowd around the pressed point', () => {
  const shiftsM = Array.from({ length: 100 }, (_, index) =>
    metresBetween(DOOR, shiftZoneCentre(DOOR, 200, [0.3, (index + 0.5) / 100]))
  );
  // The inner 50 m are a quarter of the area that a centre can fall in.
  expect(shiftsM.filter(shiftM => shiftM < 50)).toHaveLength(25);
});
