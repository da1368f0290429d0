import { roadMixOf } from '@softpedal/shared';
import { describe, expect, test } from 'vitest';
import { importCases } from '../../../../dev/testing/maps/planningCases';
import { savedRoute } from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const LANE = { highway: 'unclassified' };

/** A straight way, and a lane that goes round it, between two short approaches. */
function shortOrRound(shortM, tags, roundM) {
  const asideM = (roundM - shortM) / 2;
  return [
    ['-100 0', LANE],
    [`0 ${shortM}`, tags],
    [`0 0,${asideM} ${shortM},${asideM} ${shortM}`, LANE],
    [`${shortM} ${shortM + 100}`, LANE],
  ];
}

const CLOSED_TO_CARS = {
  'private but for bicycles': { access: 'private', bicycle: 'yes' },
  'private but meant for bicycles': {
    access: 'private',
    bicycle: 'designated',
  },
  'private but tolerating bicycles': {
    access: 'private',
    bicycle: 'permissive',
  },
  'a drive meant for bicycles': {
    highway: 'service',
    service: 'driveway',
    bicycle: 'designated',
  },
  'private to motors': { motor_vehicle: 'private' },
  'only for motors that call there': { motor_vehicle: 'destination' },
};

const server = await startTestServer();
const { rider, plan, pointsIn } = await importCases(server, {
  mainRoad: shortOrRound(1000, { highway: 'primary' }, 2200),
  longWayRound: shortOrRound(1000, { highway: 'primary' }, 4200),
  trunkRoad: shortOrRound(8000, { highway: 'trunk' }, 40_000),
  cobbles: shortOrRound(1000, { surface: 'cobblestone' }, 4000),
  setts: shortOrRound(1000, { surface: 'sett' }, 6600),
  towpath: shortOrRound(
    1000,
    { highway: 'cycleway', surface: 'compacted' },
    4000
  ),
  bricks: shortOrRound(1000, { surface: 'bricks' }, 2000),
  precinct: [['0 500', { highway: 'pedestrian', bicycle: 'yes' }]],
  noBicycles: shortOrRound(500, { bicycle: 'private' }, 2000),
  privateRoad: shortOrRound(500, { access: 'private' }, 2000),
  gate: [
    ...shortOrRound(500, { bicycle: 'no' }, 1200),
    ['0 250,-5 500'],
    ['250,-5', { barrier: 'gate', access: 'private', bicycle: 'yes' }],
  ],
  mixed: [
    ['0 400'],
    ['400 700', { highway: 'cycleway' }],
    ['700 900', { highway: 'primary_link' }],
    ['900 950', { surface: 'gravel' }],
    [
      '950 1000',
      { highway: 'footway', surface: 'asphalt', bicycle: 'dismount' },
    ],
  ],
  ...Object.fromEntries(
    Object.entries(CLOSED_TO_CARS).map(([name, tags]) => [
      name,
      shortOrRound(500, tags, 2000),
    ])
  ),
});

const about = metres => expect.closeTo(metres, -1.5);

test('by default, 2.2 km of lane beat 1 km of main road', async () => {
  expect((await plan('mainRoad', '-100 1100')).distanceM).toEqual(about(2400));
});

test('Direct takes the main road, and says so', async () => {
  expect((await plan('mainRoad', '-100 1100', 'direct')).notes).toEqual([
    { kind: 'mainRoad', alongM: about(100), distanceM: about(1000) },
  ]);
});

test('1 km of main road beats 4.2 km of lane', async () => {
  expect((await plan('longWayRound', '-100 1100')).distanceM).toEqual(
    about(1200)
  );
});

test('8 km of trunk road beat 40 km of lane, with a note', async () => {
  expect((await plan('trunkRoad', '-100 8100')).notes).toEqual([
    { kind: 'mainRoad', alongM: about(100), distanceM: about(8000) },
  ]);
});

test.each(['cobbles', 'towpath'])(
  '4 km of lane beat 1 km of %s',
  async name => {
    expect((await plan(name, '-100 1100')).distanceM).toEqual(about(4200));
  }
);

test('1 km of setts beats 6.6 km of lane, and is noted as cobbles', async () => {
  expect((await plan('setts', '-100 1100')).notes).toEqual([
    { kind: 'cobbles', alongM: about(100), distanceM: about(1000) },
  ]);
});

test('a street of bricks is not cobbled', async () => {
  expect(await plan('bricks', '-100 1100')).toMatchObject({
    distanceM: about(1200),
    notes: [],
  });
});

test('a pedestrian street is not called unpaved', async () => {
  expect((await plan('precinct', '100 400')).notes).toEqual([]);
});

describe.each(['quiet', 'direct'])('on %s roads', roads => {
  const lengthOf = async name =>
    (await plan(name, '-100 600', roads)).distanceM;

  test.each(Object.keys(CLOSED_TO_CARS))(
    'a way that is %s is open',
    async name => {
      expect(await lengthOf(name)).toEqual(about(700));
    }
  );

  test('a private gate that lets bicycles through is open', async () => {
    expect(await lengthOf('gate')).toEqual(about(700));
  });

  test('a way that is private to bicycles is closed', async () => {
    expect(await lengthOf('noBicycles')).toEqual(about(2200));
  });

  test('a private road is no short cut', async () => {
    expect(await lengthOf('privateRoad')).toEqual(about(2200));
  });
});

describe('the mix of roads', () => {
  const MIX = {
    lane: about(400),
    cycleway: about(300),
    mainRoad: about(200),
    rough: about(100),
  };

  test('is worked out for a planned route', async () => {
    expect(roadMixOf((await plan('mixed', '0 1000')).stretches)).toEqual(MIX);
  });

  test('is worked out for a line that a rider brings', async () => {
    const { polyline } = await plan('mixed', '0 1000');
    const { stretches } = await savedRoute(rider, { polyline });
    expect(roadMixOf(stretches)).toEqual(MIX);
  });
});

describe('a saved Direct route', () => {
  async function changed(changes) {
    const waypoints = pointsIn('mainRoad', '-100 1050');
    const { id } = await savedRoute(rider, { waypoints, roads: 'direct' });
    return (await rider.api.patch(`/routes/${id}`).send(changes)).body;
  }

  test('stays Direct when a waypoint is added', async () => {
    const waypoints = pointsIn('mainRoad', '-100 1050 1100');
    expect(await changed({ waypoints })).toMatchObject({
      roads: 'direct',
      distanceM: about(1200),
    });
  });

  test('is planned again when it is made Quiet', async () => {
    expect(await changed({ roads: 'quiet' })).toMatchObject({
      roads: 'quiet',
      distanceM: about(2350),
    });
  });
});
