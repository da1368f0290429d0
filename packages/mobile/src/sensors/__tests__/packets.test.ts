// The packets marked "captured" are from the public tests and logs of pycycling,
// OpenTracks, bike-radar-docs and VoxRider. The rest are built from the layouts.

import fc from 'fast-check';
import { decodeBattery } from '../battery';
import { createCadence } from '../cadence';
import { decodePower } from '../powerPacket';
import { decodeRadar } from '../radarPacket';
import { createTraffic } from '../traffic';

const bytes = hex =>
  Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
const vehicle = (id, distanceM) => ({ id, distanceM });

const BEFORE_WRAP = '23 00 FA 00 68 FF FF 00 FE';
const AFTER_WRAP = '23 00 04 01 66 02 00 00 06';
const FIRST_SIX = '30 81 0A 28 82 14 28 83 1E 28 84 28 28 85 32 28 86 3C 28';
const SEVENTH = '32 87 46 28';

describe('a power packet', () => {
  test.each([
    ['watts alone (captured)', '00 00 D2 04', { powerW: 1234 }],
    [
      'wheel and crank (captured)',
      '30 00 D2 04 FF FF FF FF 03 3F FF 07 E7 0F',
      { powerW: 1234, crank: { count: 2047, lastAt: 4071 } },
    ],
    [
      'torque and crank (captured)',
      '2C 00 00 00 9F 00 0C 00 E5 42',
      { powerW: 0, crank: { count: 12, lastAt: 17_125 } },
    ],
    [
      'counters about to wrap',
      BEFORE_WRAP,
      { powerW: 250, crank: { count: 65_535, lastAt: 65_024 } },
    ],
    [
      'counters that have wrapped',
      AFTER_WRAP,
      { powerW: 260, crank: { count: 2, lastAt: 1536 } },
    ],
    ['watts below zero', '00 00 FB FF', { powerW: -5 }],
  ])('decodes with %s', (_, hex, packet) => {
    expect(decodePower(bytes(hex))).toEqual(packet);
  });

  test.each(['00 00 D2', '20 00 D2 04 0C 00 E5', '00 08 D2 04 01'])(
    'is refused when it is shorter than its flags promise: %s',
    hex => expect(decodePower(bytes(hex))).toBeNull()
  );

  test('decodes from the middle of a larger buffer', () => {
    expect(decodePower(bytes('FF 00 00 D2 04').subarray(1))).toEqual({
      powerW: 1234,
    });
  });
});

describe('cadence', () => {
  const [before, after] = [BEFORE_WRAP, AFTER_WRAP].map(
    hex => decodePower(bytes(hex)).crank
  );

  function pedalling() {
    const cadenceAt = createCadence();
    cadenceAt(before, 0);
    return { cadenceAt, rpm: cadenceAt(after, 2000) };
  }

  test('is unknown from one packet', () => {
    expect(createCadence()(before, 0)).toBeNull();
  });

  test('is right when both counters wrap', () => {
    expect(pedalling().rpm).toBe(90);
  });

  test('holds between two turns', () => {
    expect(pedalling().cadenceAt(after, 4000)).toBe(90);
  });

  test('is zero after three seconds of coasting', () => {
    expect(pedalling().cadenceAt(after, 5000)).toBe(0);
  });

  test("ignores the first turn after a rest longer than the sensor's clock", () => {
    expect(pedalling().cadenceAt({ count: 3, lastAt: 1636 }, 66_100)).toBe(0);
  });
});

test.each([
  ['00', 0],
  ['2A', 42],
  ['64', 100],
  ['FF', null],
])('the battery byte %s is %s per cent', (hex, percent) =>
  expect(decodeBattery(bytes(hex))).toBe(percent)
);

describe('a radar packet', () => {
  test.each([
    ['no vehicle (captured)', '12', []],
    ['an unknown speed (captured)', '62 E3 82 00', [vehicle(227, 130)]],
    [
      'three vehicles (captured)',
      '12 83 03 1F 8F 1C 2D 97 3D 47',
      [vehicle(131, 3), vehicle(143, 28), vehicle(151, 61)],
    ],
    [
      'far vehicles (captured)',
      '82 A5 76 58 AE 89 44',
      [vehicle(165, 118), vehicle(174, 137)],
    ],
    [
      'the first part of a frame',
      FIRST_SIX,
      [1, 2, 3, 4, 5, 6].map(n => vehicle(128 + n, 10 * n)),
    ],
    ['the last part of a frame', SEVENTH, [vehicle(135, 70)]],
    [
      'fillers around a vehicle',
      '12 FD 00 00 05 D2 01 00 00 00 81 FF 28',
      [vehicle(5, 210)],
    ],
  ])('decodes with %s', (_, hex, vehicles) => {
    expect(decodeRadar(bytes(hex))).toEqual(vehicles);
  });

  test.each([
    ['a diagnostic', '06 30 05 00 00 40'],
    ['cut short', '12 83 03'],
    ['empty', ''],
  ])('says nothing about the road when it is %s', (_, hex) =>
    expect(decodeRadar(bytes(hex))).toBeNull()
  );
});

describe('traffic', () => {
  function after(first, second, laterMs = 100) {
    const trafficAt = createTraffic();
    trafficAt(first, 0);
    return trafficAt(second, laterMs);
  }

  test('holds all seven vehicles of a frame in two packets', () => {
    const parts = [FIRST_SIX, SEVENTH].map(hex => decodeRadar(bytes(hex)));
    expect(after(...parts).distancesM).toEqual([10, 20, 30, 40, 50, 60, 70]);
  });

  test('lets a vehicle go two seconds after it was last seen', () => {
    expect(after([vehicle(129, 5)], [], 2000).distancesM).toEqual([]);
  });

  test('knows a vehicle whose id has flipped its unsteady bit', () => {
    expect(after([vehicle(0x83, 60)], [vehicle(0xc3, 58)])).toEqual({
      distancesM: [58],
      hasNewcomer: false,
    });
  });

  test('takes such an id in another place for another vehicle', () => {
    expect(after([vehicle(0x83, 20)], [vehicle(0xc3, 120)])).toEqual({
      distancesM: [20, 120],
      hasNewcomer: true,
    });
  });
});

test.each([decodePower, decodeRadar, decodeBattery])(
  'random bytes never crash %p',
  decode => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), packet => {
        expect(() => decode(packet)).not.toThrow();
      }),
      { seed: 1818, numRuns: 2000 }
    );
  }
);
