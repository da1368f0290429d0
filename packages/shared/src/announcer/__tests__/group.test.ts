import { expect, test } from 'vitest';
import type { Scene } from '..';
import { dashboardOn, place, STRAIGHT } from '../../live/__tests__/roads';
import { createListener } from './listener';

const NAMES = ['me', 'tom', 'ana', 'ben', 'cy', 'dee'];

/** Six riders who have been riding together at 26 km/h. */
function rideAs(role: 'leader' | 'member', hasRoute = true) {
  const phone = dashboardOn(STRAIGHT, { hasRoute });
  const listener = createListener();
  const scene: Partial<Scene> = { looksAfterGroup: role === 'leader' };
  const places = new Map(NAMES.map((name, index) => [name, 1000 - 6 * index]));
  const reports = new Map();

  /** Everyone does `kmh`, except those who are given a speed of their own. */
  function go(seconds: number, speeds = {}, kmh = 26) {
    for (let second = 0; second < seconds; second += 5) {
      phone.wait(5);
      for (const name of NAMES) {
        const speedKmh = speeds[name] ?? kmh;
        places.set(name, places.get(name)! + (speedKmh / 3.6) * 5);
        const report = reports.get(name)?.(places.get(name));
        if (report === null) continue;
        phone.hear({ [name]: places.get(name)! }, { speedKmh, ...report });
      }
      listener.hear({ ...scene, group: phone.group() }, phone.now());
    }
  }

  go(60);
  return { ...listener, ...phone, scene, go, places, reports };
}

test.each([true, false])(
  'the leader hears of a puncture within 45 s (route: %s)',
  hasRoute => {
    const ride = rideAs('leader', hasRoute);
    ride.go(45, { tom: 0 });
    expect(ride.calls).toMatchObject([
      { kind: 'stopped', userIds: ['tom'], where: { side: 'behind' } },
    ]);
  }
);

test('two who stop moments apart are one sentence', () => {
  const ride = rideAs('leader');
  ride.go(5, { tom: 0 });
  ride.go(100, { tom: 0, ana: 0 });
  expect(ride.labels()).toEqual(['stopped tom ana']);
});

test('a member hears only that the rider may need help, once', () => {
  const ride = rideAs('member');
  ride.go(400, { tom: 0 });
  expect(ride.labels()).toEqual(['mayNeedHelp tom']);
});

test('a rider who went silent is not said to be behind', () => {
  const ride = rideAs('leader');
  ride.reports.set('tom', () => null);
  ride.go(400);
  expect(ride.labels()).toEqual(['unheard tom']);
});

test('a group that stops at lights is silence', () => {
  const ride = rideAs('leader');
  ride.go(120, {}, 0);
  ride.go(60);
  expect(ride.calls).toEqual([]);
});

test('a rider who waits at the top of the hill is no trouble', () => {
  const ride = rideAs('leader');
  ride.go(60, { tom: 40 });
  ride.go(35, { tom: 0 }, 6);
  expect(ride.calls).toEqual([]);
});

test('a rider who pauses is not said to have stopped', () => {
  const ride = rideAs('leader');
  ride.reports.set('tom', () => ({ status: 'paused', t: 0 }));
  ride.go(60, { tom: 0 });
  expect(ride.labels()).toEqual(['paused tom']);
});

test('everyone hears a mechanical at once, and nothing more of it', () => {
  const ride = rideAs('member');
  ride.signal('tom', 'mechanical');
  ride.go(400, { tom: 0, ana: 0 });
  expect(ride.labels()).toEqual(['mechanical tom']);
});

test('a mechanical that is taken back is not announced again as a stop', () => {
  const ride = rideAs('leader');
  ride.signal('tom', 'mechanical');
  ride.go(60, { tom: 0, ana: 0 });
  ride.signal('tom');
  ride.go(20, { tom: 0, ana: 0 });
  expect(ride.labels()).toEqual(['mechanical tom']);
});

test.each([
  [20, []],
  [40, ['split cy dee']],
])('a split of 50 s that has lasted %d s gives %o', (seconds, said) => {
  const ride = rideAs('leader');
  ride.go(55, { cy: 26, dee: 26 }, 50);
  ride.go(seconds - 5);
  expect(ride.labels()).toEqual(said);
});

test('a gap of 35 s is no split', () => {
  const ride = rideAs('leader');
  ride.go(35, { cy: 26, dee: 26 }, 50);
  ride.go(300);
  expect(ride.calls).toEqual([]);
});

test('a leader who is left behind hears where the others are', () => {
  const ride = rideAs('leader');
  ride.go(65, { me: 26 }, 50);
  ride.go(40);
  expect(ride.calls).toMatchObject([
    { kind: 'split', userIds: { length: 5 }, where: { side: 'ahead' } },
  ]);
});

test('the leader hears when all are back together', () => {
  const ride = rideAs('leader');
  ride.go(60, { tom: 0 });
  ride.go(60, { tom: 26 }, 0);
  ride.go(120);
  expect(ride.labels()).toEqual(['stopped tom', 'together']);
});

test('a rider who gives up does not make the group "back together"', () => {
  const ride = rideAs('leader');
  ride.go(60, { tom: 0 });
  ride.signal('tom', 'goingHome');
  ride.go(300, { tom: 0 });
  expect(ride.labels()).toEqual(['stopped tom', 'goingHome tom']);
});

test('the leader hears of a wrong turn, once', () => {
  const ride = rideAs('leader');
  const leftAtM = ride.places.get('tom')!;
  ride.reports.set('tom', alongM => place(alongM - leftAtM, leftAtM));
  ride.go(300);
  expect(ride.labels()).toEqual(['strayed tom']);
});

test('a detour that the whole group takes is no wrong turn', () => {
  const ride = rideAs('leader');
  for (const name of NAMES) {
    ride.reports.set(name, alongM =>
      alongM > 1500 ? place(alongM - 1500, 1500) : {}
    );
  }
  ride.go(300);
  expect(ride.calls).toEqual([]);
});

test.each([
  ['leader', ['late raj']],
  ['member', []],
] as const)('of a rider running late, a %s hears %o', (role, said) => {
  const ride = rideAs(role);
  ride.hear({ raj: 0 }, { status: 'notSharing', signal: 'late' });
  ride.go(60);
  expect(ride.labels()).toEqual(said);
});

test('a latecomer who gave no signal is following, not in need of help', () => {
  const ride = rideAs('leader');
  for (let alongM = 0; alongM < 300; alongM += 36) {
    ride.hear({ raj: alongM }, { speedKmh: 26 });
    ride.go(5);
  }
  expect(ride.labels()).toEqual(['chasing raj']);
});

test('while I am offline nothing is said of the others', () => {
  const ride = rideAs('leader');
  ride.update({ isOnline: false });
  ride.go(400, { tom: 0 });
  expect(ride.calls).toEqual([]);
});

test('a new regroup point is announced once, with its distance', () => {
  const ride = rideAs('member');
  ride.dropPoints(4000);
  ride.go(60);
  expect(ride.calls).toMatchObject([
    { kind: 'regroup', where: { side: 'ahead', distanceM: 2500 } },
  ]);
});

test('an SOS is repeated each 30 s', () => {
  const ride = rideAs('member');
  ride.reports.set('tom', () => ({ status: 'sos' }));
  ride.go(65);
  expect(ride.labels()).toEqual(['sos tom', 'sos tom', 'sos tom']);
});

test('an SOS that was opened is not repeated, nor called anything less', () => {
  const ride = rideAs('leader');
  ride.reports.set('tom', () => ({ status: 'sos' }));
  ride.go(10, { tom: 0 });
  ride.scene.openedSosIds = ['tom'];
  ride.go(300, { tom: 0 });
  expect(ride.labels()).toEqual(['sos tom']);
});
