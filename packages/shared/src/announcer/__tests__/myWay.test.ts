import { expect, test } from 'vitest';
import { isSpoken, type Scene } from '..';
import {
  CAFE_LOOP,
  noWays,
  riderOn,
  roadWithTurns,
} from '../../guidance/__tests__/rider';
import { dashboardOn } from '../../live/__tests__/roads';
import { createListener } from './listener';

const sceneOf = rider => ({ guide: rider.guide(), guidance: rider.guidance() });

function listenFrom(
  fromM: number,
  road = CAFE_LOOP,
  changes: Partial<Scene> = {}
) {
  const rider = riderOn(road, fromM);
  const listener = createListener();
  const places: number[] = [];
  rider.onSecond(() => {
    listener.hear({ ...sceneOf(rider), ...changes }, rider.now());
    while (places.length < listener.calls.length) places.push(rider.alongM());
  });
  return { ...rider, ...listener, places };
}

/** A right at 1 km, and a left so much further on. */
function dogleg(apartM: number) {
  return roadWithTurns([
    [0, 0],
    [0, 1000],
    [apartM, 1000],
    [apartM, 3000],
  ]);
}

function groupWith(changes) {
  const phone = dashboardOn(CAFE_LOOP);
  phone.hear({ tom: 2000 }, changes);
  return phone.group();
}

function nearTurn() {
  const rider = riderOn(CAFE_LOOP, 2800);
  rider.rideTo(2880);
  return sceneOf(rider);
}

test.each([
  [25, [140, 40]],
  [45, [250, 75]],
])('at %d km/h a turn is called at about %o m', (kmh, distances) => {
  const rider = listenFrom(2000);
  rider.rideTo(3200, kmh);
  expect(rider.places.map(alongM => 3000 - alongM)).toEqual(
    distances.map(metres => expect.closeTo(metres, -1))
  );
});

test('a turn that comes fast is called once', () => {
  const rider = listenFrom(500, dogleg(75));
  rider.rideTo(1300);
  expect(rider.calls.map(call => call.step.manoeuvre)).toEqual([
    'right',
    'right',
    'left',
  ]);
});

test('a turn too close to be called in time is named with the one before', () => {
  const rider = listenFrom(500, dogleg(75));
  rider.rideTo(900, 45);
  expect(rider.calls[0].next.manoeuvre).toBe('left');
});

test('a turn just past the café is called on setting off, not on the way in', () => {
  const road = roadWithTurns(
    [
      [0, 0],
      [0, 1000],
      [1000, 1000],
    ],
    980
  );
  const rider = listenFrom(700, road);
  rider.rideTo(985);
  const onTheWayIn = rider.calls.splice(0);
  rider.fixAt(road.at(985), 0);
  rider.wait(1200);
  rider.rideTo(1100);
  expect(onTheWayIn.map(call => call.step.manoeuvre)).toEqual(['stop', 'stop']);
  expect(rider.calls.map(call => call.step.manoeuvre)).toEqual(['right']);
});

test('standing before a turn is silent', () => {
  const rider = listenFrom(2990);
  rider.wait(600);
  expect(rider.calls).toEqual([]);
});

test('a paused rider hears no turn', () => {
  const rider = listenFrom(2500, CAFE_LOOP, { isPaused: true });
  rider.rideTo(3200);
  expect(rider.calls).toEqual([]);
});

test('off route, no turn of the old line is spoken', () => {
  const rider = listenFrom(2500);
  rider.cutTo(-100, 2600);
  rider.cutTo(-60, 3200);
  expect(rider.labels()).toEqual(['offRoute']);
});

test('off route is followed by the way back, and by being back', async () => {
  const rider = listenFrom(500);
  rider.cutTo(200, 1000);
  const { rejoinM } = await rider.takeMeTo({ kind: 'route' });
  rider.cutTo(0, rejoinM!);
  expect(rider.labels()).toEqual(['offRoute', 'detour', 'backOnRoute']);
});

test('with no signal the direction of the route is spoken', async () => {
  const rider = listenFrom(500);
  rider.cutTo(250, 500);
  await rider.takeMeTo({ kind: 'route' }, { findWays: noWays });
  rider.wait(1);
  expect(rider.calls[1]).toMatchObject({
    kind: 'pointer',
    direction: 'behind',
  });
});

test('walking into a shop is silent', () => {
  const rider = listenFrom(500);
  rider.cutTo(100, 500, 4);
  rider.cutTo(0, 500, 4);
  expect(rider.calls).toEqual([]);
});

test.each([100, -100])(
  'one fix %d m out along the road is not the wrong way',
  errorM => {
    const rider = listenFrom(100);
    rider.rideTo(1000);
    rider.fixAt(CAFE_LOOP.at(1000 + errorM));
    rider.rideTo(1200);
    expect(rider.calls).toEqual([]);
  }
);

test('a position that is corrected back along the road is not the wrong way', () => {
  const rider = listenFrom(100);
  rider.rideTo(1000);
  for (let alongM = 900; alongM < 1000; alongM += 7)
    rider.fixAt(CAFE_LOOP.at(alongM));
  expect(rider.calls).toEqual([]);
});

test('turning back along the route is said once, with none of its turns', () => {
  const rider = listenFrom(3100);
  rider.rideTo(4500);
  rider.rideTo(2500);
  expect(rider.labels()).toEqual(['wrongWay']);
});

test.each([
  [29, []],
  [30, ['noGps']],
])(
  '%d s after the last fix on the move, the rider hears %o',
  (seconds, said) => {
    const rider = listenFrom(500);
    rider.rideTo(600);
    rider.wait(seconds);
    expect(rider.labels()).toEqual(said);
  }
);

test('the café is announced once, 1 km before it', () => {
  const rider = listenFrom(6100);
  rider.rideTo(7200);
  expect(rider.calls).toMatchObject([
    {
      kind: 'stopAhead',
      destination: { name: 'The Mill' },
      distanceM: expect.closeTo(1000, -2),
    },
  ]);
});

test('an SOS comes before a turn, and a turn before a mechanical', () => {
  const listener = createListener();
  const group = groupWith({ status: 'sos', signal: 'mechanical' });
  listener.hear({ ...nearTurn(), group }, 0);
  expect(listener.labels()).toEqual(['sos tom', 'turn', 'mechanical tom']);
});

test('news of the group waits for a turn to be spoken', () => {
  const listener = createListener();
  listener.begin(nearTurn(), 0);
  const group = groupWith({ signal: 'mechanical' });
  expect(listener.begin({ ...nearTurn(), group }, 0)).toBeNull();
});

test('news that a turn cut off is said again', () => {
  const listener = createListener();
  const group = groupWith({ signal: 'wait' });
  listener.begin({ group }, 0);
  listener.begin({ ...nearTurn(), group }, 0);
  listener.hear({ ...nearTurn(), group }, 0);
  expect(listener.labels()).toEqual(['wait tom', 'turn', 'wait tom']);
});

test('what stopped being true while the voice was busy is dropped', () => {
  const listener = createListener();
  listener.begin({ ...nearTurn(), group: groupWith({ signal: 'wait' }) }, 0);
  listener.hear({ ...nearTurn(), group: groupWith({}) }, 0);
  expect(listener.labels()).toEqual(['turn']);
});

test.each([
  ['all', ['turn', 'offRoute', 'sos']],
  ['alerts', ['offRoute', 'sos']],
  ['off', []],
] as const)('with the voice on %s, it speaks %o', (voice, spoken) => {
  const kinds = ['turn', 'offRoute', 'sos'];
  expect(kinds.filter(kind => isSpoken({ kind }, voice))).toEqual(spoken);
});

test('a turn that my GPS drifted past while I stood is still called', () => {
  const road = dogleg(500);
  const rider = listenFrom(970, road);
  for (const alongM of [1003, 1003, 970]) rider.fixAt(road.at(alongM), 0);
  rider.rideTo(995, 12);
  expect(rider.calls).toHaveLength(1);
});
