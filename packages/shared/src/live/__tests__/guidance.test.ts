import { expect, test } from 'vitest';
import type { Manoeuvre } from '../../routes';
import { dashboardOn, LOOP, place } from './roads';

const MANOEUVRES: Manoeuvre[] = [
  'start',
  'right',
  'sharpRight',
  'keepRight',
  'arrive',
];
const steps = MANOEUVRES.map((manoeuvre, index) => ({
  manoeuvre,
  alongM: 3000 * index,
  distanceM: 3000,
  instruction: '',
  roadName: null,
}));

function rideTo(alongM: number) {
  const phone = dashboardOn({ ...LOOP, route: { ...LOOP.route, steps } });
  phone.ride(5 * Math.ceil(alongM / 50) || 5, { me: [0, alongM] });
  return phone;
}

function cuesOf(phone: ReturnType<typeof rideTo>) {
  const { guidance } = phone.view();
  return guidance?.kind === 'onRoute'
    ? guidance.cues.map(({ step, inM }) => [step.manoeuvre, Math.round(inM)])
    : [];
}

/** What the guidance is after each fix, so many metres to the side of the route. */
function kindsWhenOff(...distances: number[]) {
  const phone = rideTo(1000);
  return distances.map(offM => {
    phone.wait(5);
    phone.hear({ me: 1000 }, place(offM, 1000));
    return phone.view().guidance!.kind;
  });
}

test('at the start of a loop the first turn is next', () => {
  expect(cuesOf(rideTo(0))[0]).toEqual(['right', 3000]);
});

test('turns advance unaided, each with its distance', () => {
  expect(cuesOf(rideTo(5750))).toEqual([
    ['sharpRight', 250],
    ['keepRight', 3250],
    ['arrive', 6250],
  ]);
});

test('a turn stays up while the rider is in the junction', () => {
  expect(cuesOf(rideTo(3005))[0]).toEqual(['right', 0]);
});

test('noise does not bring back a turn that was taken', () => {
  const phone = rideTo(3025);
  phone.ride(5, { me: [3025, 3000] });
  expect(cuesOf(phone)[0]![0]).toBe('sharpRight');
});

test('the third fix beyond 50 m is off route', () => {
  expect(kindsWhenOff(55, 55, 55)).toEqual(['onRoute', 'onRoute', 'offRoute']);
});

test('stray fixes count only in a row', () => {
  expect(kindsWhenOff(55, 55, 45, 55, 55)).not.toContain('offRoute');
});

test('the rider is back on only within 30 m', () => {
  expect(kindsWhenOff(55, 55, 55, 35, 25).slice(-2)).toEqual([
    'offRoute',
    'onRoute',
  ]);
});

test('one stray fix given three times is one fix', () => {
  const phone = rideTo(1000);
  phone.wait(5);
  for (const status of ['riding', 'paused', 'riding'] as const) {
    phone.hear({ me: 1000 }, { ...place(60, 1000), status });
  }
  expect(phone.view().guidance!.kind).toBe('onRoute');
});

test('riding to the start is not being off route', () => {
  const phone = dashboardOn({ ...LOOP, at: alongM => place(-900, alongM) });
  phone.ride(30, { me: [0, 200] });
  expect(phone.view().guidance).toEqual({ kind: 'notJoined' });
});

test('the end of the route is arriving', () => {
  expect(rideTo(12_000).view().guidance).toEqual({ kind: 'arrived' });
});
