import { expect, test } from 'vitest';
import {
  dashboardOn,
  LOOP,
  OUT_AND_BACK,
  place,
  roadThrough,
  STRAIGHT,
} from './roads';

const FOUR = { me: 10_000, ana: 10_100, ben: 10_200, cy: 10_300 };
const DETOUR = {
  route: STRAIGHT.route,
  at: roadThrough([
    [0, 0],
    [0, 1000],
    [1000, 1000],
    [1000, 5000],
    [0, 5000],
    [0, 9000],
  ]).at,
};

test.each([
  [9000, ['tom']],
  [9090, ['tom']],
  [9110, []],
  [9200, []],
])('with the median at 10.1 km, a rider at %d m flags %o', (tom, flagged) => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ...FOUR, tom });
  expect(phone.flagged()).toEqual(flagged);
});

test('of two riders the forward one is the median', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ me: 5000, tom: 3900 });
  expect(phone.flagged()).toEqual(['tom']);
});

test('riders who have not joined the route are neither counted nor flagged', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 0, ben: 0, cy: 0 }, place(900, 0));
  phone.hear({ me: 5000, tom: 3900 });
  expect(phone.flagged()).toEqual(['tom']);
});

test('riders who have finished are not counted', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ me: 5000, ana: 9000, ben: 9000 });
  phone.hear({ ana: 9000, ben: 9000 }, { status: 'finished' });
  expect(phone.flagged()).toEqual([]);
});

test('a rider who stops sharing loses position, gap and flag at once', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ...FOUR, tom: 9000 });
  phone.hear({ tom: 9000 }, { status: 'notSharing' });
  expect(phone.rider('tom')).toMatchObject({
    point: null,
    gapM: null,
    mayNeedHelp: false,
  });
});

test('a rider left at the start of a loop stays flagged all the way round', () => {
  const phone = dashboardOn(LOOP);
  phone.ride(1200, { me: [0, 10_000], ana: [0, 10_000], tom: [0, 0] });
  expect(phone.flagged()).toEqual(['tom']);
});

test('a rider first seen among a group on its way back is with it', () => {
  const phone = dashboardOn(OUT_AND_BACK);
  phone.ride(30, { me: [14_800, 15_000], ana: [14_800, 15_000] });
  phone.hear({ tom: 15_000 });
  expect(phone.flagged()).toEqual([]);
});

test('the last rider out of a detour is not flagged', () => {
  const phone = dashboardOn(DETOUR);
  phone.ride(900, { me: [400, 7100], ana: [400, 7100], tom: [0, 6700] });
  expect(phone.flagged()).toEqual([]);
});

test('a puncture is flagged while the whole group is on a detour', () => {
  const phone = dashboardOn(DETOUR);
  phone.ride(300, { me: [0, 2500], ana: [0, 2500], tom: [0, 2500] });
  phone.ride(200, { me: [2500, 4000], ana: [2500, 4000], tom: [2500, 2500] });
  expect(phone.flagged()).toEqual(['tom']);
});

test('a rider who hovers about 1 km back is announced once', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(200, { me: [0, 1300], tom: [0, 0] });
  phone.ride(100, { me: [1300, 1300], tom: [0, 600] });
  phone.ride(100, { me: [1300, 2000], tom: [600, 600] });
  expect(phone.dropped).toEqual(['tom']);
});

test('a rider who got back on and is dropped again is announced again', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(200, { me: [0, 1300], tom: [0, 0] });
  phone.ride(200, { me: [1300, 1300], tom: [0, 1300] });
  phone.ride(200, { me: [1300, 2600], tom: [1300, 1300] });
  expect(phone.dropped).toEqual(['tom', 'tom']);
});

test('a latecomer has not come off the back', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(60, { me: [5000, 5400], tom: [0, 400] });
  expect(phone.dropped).toEqual([]);
});

test('I am not told that I came off the back', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(200, { me: [0, 0], ana: [0, 1300] });
  expect(phone.dropped).toEqual([]);
});

test("the signal is lost a minute after the server's last contact", () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ tom: 0 }, { ageMs: 50_000 });
  phone.wait(9);
  expect(phone.rider('tom').isSignalLost).toBe(false);
  phone.wait(1);
  expect(phone.rider('tom').isSignalLost).toBe(true);
});

test('a heartbeat with an old fix is contact', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ tom: 0 }, { status: 'paused', t: 1 });
  expect(phone.rider('tom').isSignalLost).toBe(false);
});

test('a lost signal keeps "may need help"', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ...FOUR, tom: 9000 });
  phone.wait(90);
  phone.hear(FOUR);
  expect(phone.rider('tom')).toMatchObject({
    isSignalLost: true,
    mayNeedHelp: true,
  });
});

test('when I am the one offline, I do not seem to have left the others behind', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ me: 0, tom: 200 });
  phone.update({ isOnline: false });
  phone.ride(300, { me: [0, 2000] });
  expect(phone.rider('tom')).toMatchObject({ gapM: null, awayM: null });
});

test('when I am the one offline, nobody else is blamed', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ me: 0, tom: 0 });
  phone.update({ isOnline: false });
  phone.ride(300, { me: [0, 2000] });
  expect(phone.rider('tom')).toMatchObject({
    isSignalLost: false,
    mayNeedHelp: false,
  });
});

/** Tom's phone keeps reporting the fix that it took at 500 m. */
function afterTomLosesGps(seconds: number, speedKmh = 21) {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(60, { me: [100, 500], tom: [100, 500] });
  phone.wait(5);
  const lastFix = { t: phone.now(), speedKmh };
  for (let second = 0; second <= seconds; second += 5) {
    phone.hear({ tom: 500 }, lastFix);
    phone.hear({ me: 500 + 7 * second });
    if (second < seconds) phone.wait(5);
  }
  return phone;
}

test('a rider who loses GPS shows the age of their position and no speed', () => {
  expect(afterTomLosesGps(100).rider('tom')).toMatchObject({
    hasNoGps: true,
    isSignalLost: false,
    positionAgeMs: 100_000,
    speedKmh: null,
  });
});

test('a rider with no GPS is not due at a regroup point', () => {
  const phone = afterTomLosesGps(100);
  phone.dropPoints(2000);
  expect(phone.rollCall().unknown).toEqual(['tom']);
});

test('a rider with no GPS does not seem to fall behind', () => {
  expect(afterTomLosesGps(300).flagged()).toEqual([]);
});

test('a phone whose fixes stop while it lies still has not lost GPS', () => {
  expect(afterTomLosesGps(100, 0).rider('tom').hasNoGps).toBe(false);
});

test('an old fix is seen to be old by someone who has only just looked', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ tom: 0 }, { t: phone.now() - 100_000, speedKmh: 21 });
  expect(phone.rider('tom').positionAgeMs).toBe(100_000);
});

test('a phone whose clock is slow has GPS from its second fix on', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ tom: 0 }, { t: phone.now() - 100_000, speedKmh: 21 });
  phone.wait(5);
  phone.hear({ tom: 30 }, { t: phone.now() - 100_000, speedKmh: 21 });
  expect(phone.rider('tom').hasNoGps).toBe(false);
});
