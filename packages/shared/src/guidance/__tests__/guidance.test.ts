import { expect, test } from 'vitest';
import { outlookOf, paceSoFarKmh, secondsToFinish } from '..';
import { place } from '../../live/__tests__/roads';
import { CAFE_LOOP, riderOn } from './rider';

function rideTo(alongM: number) {
  const rider = riderOn();
  rider.rideTo(alongM, 36);
  return rider;
}

function cuesOf(rider: ReturnType<typeof rideTo>) {
  const guidance = rider.guidance();
  if (guidance.kind !== 'onLine') return [];
  return guidance.cues.map(({ step, inM }) => [
    step.manoeuvre,
    Math.round(inM / 10) * 10,
  ]);
}

/** What the guidance is after each fix, so many metres to the side of the route. */
function kindsWhenOff(...distances: number[]) {
  const rider = rideTo(1000);
  return distances.map(offM => {
    rider.fixAt(place(offM, 1000));
    return rider.guidance().kind;
  });
}

test('at the start of a loop the first turn is next', () => {
  expect(cuesOf(rideTo(0))[0]).toEqual(['right', 3000]);
});

test('turns and planned stops advance unaided, each with its distance', () => {
  expect(cuesOf(rideTo(5750))).toEqual([
    ['right', 250],
    ['stop', 1750],
    ['right', 3250],
    ['arrive', 6250],
  ]);
});

test('a turn stays up while the rider is in the junction', () => {
  expect(cuesOf(rideTo(3005))[0]).toEqual(['right', 0]);
});

test('noise does not bring back a turn that was taken', () => {
  const rider = rideTo(3025);
  rider.rideTo(3000);
  expect(cuesOf(rider)[0]).toEqual(['right', 3000]);
});

test('the third fix beyond 50 m is off route', () => {
  expect(kindsWhenOff(55, 55, 55)).toEqual(['onLine', 'onLine', 'offRoute']);
});

test('stray fixes count only in a row', () => {
  expect(kindsWhenOff(55, 55, 45, 55, 55)).not.toContain('offRoute');
});

test('the rider is back on only within 30 m', () => {
  expect(kindsWhenOff(55, 55, 55, 35, 25).slice(-2)).toEqual([
    'offRoute',
    'onLine',
  ]);
});

test('riding to the start is not being off route', () => {
  const rider = riderOn({ ...CAFE_LOOP, at: alongM => place(-900, alongM) });
  rider.rideTo(200);
  expect(rider.guidance()).toEqual({ kind: 'notJoined' });
});

test("sitting in the café's garden is not being off route", () => {
  const rider = rideTo(7500);
  rider.cutTo(3090, 1500);
  expect(rider.guidance()).toEqual({ kind: 'atStop', name: 'The Mill' });
});

test('riding the route backwards gives no cues', () => {
  const rider = rideTo(3200);
  rider.rideTo(3050);
  expect(rider.guidance()).toEqual({ kind: 'wrongWay' });
});

test('30 s after the last fix on the move, no turn is shown', () => {
  const rider = rideTo(2900);
  rider.wait(30);
  expect(rider.guidance()).toEqual({ kind: 'noGps' });
});

test('the end of the route is arriving', () => {
  expect(rideTo(12_000).guidance()).toEqual({ kind: 'arrived' });
});

test('the time to the finish allows half an hour for a stop ahead', () => {
  const outlook = outlookOf(rideTo(2000).guide())!;
  expect(secondsToFinish(outlook, 20) / 60).toBeCloseTo(60, 1);
});

test('time already spent at the café is not counted again', () => {
  const outlook = outlookOf(rideTo(7500).guide())!;
  expect(secondsToFinish(outlook, 27, 20 * 60) / 60).toBeCloseTo(20, 1);
});

test.each([
  [1000, 24],
  [5000, 30],
])(
  'after %d m at 30 km/h in a band of 22-26, the pace is %d',
  (metres, kmh) => {
    const ridden = { distanceM: metres, movingSeconds: metres * 0.12 };
    expect(paceSoFarKmh(ridden, { minKmh: 22, maxKmh: 26 })).toBeCloseTo(kmh);
  }
);
