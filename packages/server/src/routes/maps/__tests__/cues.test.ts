import { describe, expect, test } from 'vitest';
import { importCases } from '../../../../dev/testing/maps/planningCases';
import { savedRoute } from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const LANE = { highway: 'unclassified' };
const CYCLEWAY = { highway: 'cycleway' };
const road = name => ({ highway: 'tertiary', name });

const server = await startTestServer();
const { rider, plan, pointsIn } = await importCases(server, {
  fork: [
    ['0,-400 0', LANE],
    ['0 150,400', LANE],
    ['0 -150,400', LANE],
  ],
  cycleFork: [
    ['0,-400 0 150,400', CYCLEWAY],
    ['0 -150,400', CYCLEWAY],
  ],
  bend: [
    ['0,-400 0 30,30 400,60', road('Mill Lane')],
    ['0 -20,400', { name: 'Church Road' }],
  ],
  bendByUnnamedLane: [
    ['0,-400 0 30,30 400,60', { highway: 'primary', name: 'Main Road' }],
    ['0 -20,400', LANE],
  ],
  roadTurns: [
    ['0,-400 0 400,60', road('Mill Lane')],
    ['0 0,400', road('Church Road')],
  ],
  corner: [
    ['0,-400 0 400', road('Mill Lane')],
    ['0 0,80', { highway: 'service' }],
  ],
  renamed: [
    ['0 400', road('High Street')],
    ['400 800,100', road('London Road')],
    ['400 400,-300', { name: 'Side Street' }],
  ],
  numbered: [
    ['0,-400 0', { ...road('Cedar Hill'), ref: 'B1' }],
    ['0 -400', { ...road('High Street'), ref: 'B1' }],
    ['0 300,-300', road('Town Road')],
  ],
  staggered: [
    ['0,-400 0', { name: 'South Lane' }],
    ['-300 0 50 80 300', road('High Street')],
    ['50 50,400', { name: 'Near Lane' }],
    ['80 80,400', { name: 'Far Lane' }],
  ],
  roundabout: [
    [
      '0,-30 21,-21 30 21,21 0,30 -21,21 -30 -21,-21 0,-30',
      { highway: 'tertiary', junction: 'roundabout' },
    ],
    ['0,-400 0,-30', road('South')],
    ['30 400', road('East')],
    ['0,30 0,400', road('North')],
    ['-30 -400', road('West')],
  ],
  miniRoundabout: [
    ['-400 0 400 800', road('High Street')],
    ['0 0,300', { name: 'Side Street' }],
    ['400 400,300', { name: 'Plain Street' }],
    ['0', { highway: 'mini_roundabout' }],
  ],
  farVillage: [
    ['0 1000 2000 3000', road('Low Road')],
    ['1000 1000,900', road('Hill Lane')],
    ['1000,900 1000,1300 2000,1300 2000', road('Back Lane')],
    ['1005,880', { place: 'village', name: 'Upton' }],
  ],
  village: [
    ['0 500 1000 1500 2000', road('Through Road')],
    ['500 500,100 500,250', { name: 'Short Close' }],
    ['510,200', { amenity: 'cafe', name: 'The Old Forge' }],
    ['1000 1000,450', { name: 'Church Lane' }],
    ['1010,400', { place: 'village', name: 'Ashby' }],
  ],
});

const cuesOf = ({ steps }) => steps.slice(1, -1).map(step => step.instruction);
const cuesIn = async (name, spots) => cuesOf(await plan(name, spots));

test.each([
  ['fork', '150,400', 'Keep right'],
  ['fork', '-150,400', 'Keep left'],
  ['cycleFork', '150,400', 'Keep right'],
])('an even %s towards %s is cued', async (name, end, cue) => {
  expect(await cuesIn(name, `0,-400 ${end}`)).toEqual([cue]);
});

test.each([
  ['bend', 'Go straight onto Church Road'],
  ['bendByUnnamedLane', 'Go straight on'],
])('leaving a road at its %s is cued', async (name, cue) => {
  expect(await cuesIn(name, '0,-400 -20,400')).toEqual([cue]);
});

test('a fork is cued when a waypoint lies on it', async () => {
  expect(await cuesIn('fork', '0,-400 0 150,400')).toEqual(['Keep right']);
});

test('a line that a rider brings gets the cue at a fork', async () => {
  const { polyline } = await plan('fork', '0,-400 150,400');
  expect(cuesOf(await savedRoute(rider, { polyline }))).toEqual(['Keep right']);
});

test('a corner with only a yard beyond it is no cue', async () => {
  expect(await cuesIn('corner', '0,-400 400')).toEqual([]);
});

test('a mere change of name is no cue', async () => {
  expect(await cuesIn('renamed', '0 800,100')).toEqual([]);
});

test('a corner into another street is cued though both bear one number', async () => {
  expect(await cuesIn('numbered', '0,-400 -400')).toEqual([
    'Turn left onto High Street',
  ]);
});

test('a cue that keeps the rider on their road says so', async () => {
  expect(await cuesIn('roadTurns', '0,-400 400,60')).toEqual([
    'Turn right to stay on Mill Lane',
  ]);
});

test('two turns 50 m apart are one instruction', async () => {
  expect(await cuesIn('staggered', '0,-400 50,400')).toEqual([
    'Turn right, then turn left onto Near Lane',
  ]);
});

test('two turns 80 m apart are two', async () => {
  expect(await cuesIn('staggered', '0,-400 80,400')).toEqual([
    'Turn right onto High Street',
    'Turn left onto Far Lane',
  ]);
});

test.each([
  ['between two exits', '21,-21'],
  ['at its entry', '0,-30'],
  ['at an exit that is passed', '30'],
  ['at the exit that is taken', '0,30'],
])('a waypoint on a roundabout %s leaves the cue as it is', async (_, spot) => {
  expect(await cuesIn('roundabout', `0,-400 ${spot} 0,400`)).toEqual([
    'At the roundabout take exit 2 onto North',
  ]);
});

describe('straight on at a mini-roundabout', () => {
  const CUES = ['Go straight on to stay on High Street'];

  test.each([
    ['a waypoint lies on it', '-400 0 800'],
    ['no waypoint is near', '-400 800'],
  ])('is cued when %s', async (_, spots) => {
    expect(await cuesIn('miniRoundabout', spots)).toEqual(CUES);
  });

  test('is cued on a line that a rider brings', async () => {
    const { polyline } = await plan('miniRoundabout', '-400 800');
    expect(cuesOf(await savedRoute(rider, { polyline }))).toEqual(CUES);
  });
});

async function pickedByName(q) {
  const { body } = await rider.api.get('/places').query({ q });
  const [{ lat, lng }] = body.items;
  return { lat, lng };
}

test('a village far off the way is ridden through, not turned round in', async () => {
  const [start, end] = pointsIn('farVillage', '0 3000');
  const waypoints = [start, await pickedByName('Upton'), end];
  const { body } = await rider.api.post('/routes/plan').send({ waypoints });
  expect(cuesOf(body)).toEqual([
    'Turn left onto Hill Lane',
    'Turn left onto Low Road',
  ]);
});

describe('beside a through road', () => {
  async function cuesVia(waypoint) {
    const [start, end] = pointsIn('village', '0 2000');
    const waypoints = [start, waypoint, end];
    return cuesOf(
      (await rider.api.post('/routes/plan').send({ waypoints })).body
    );
  }

  test('a spur of 200 m to a waypoint is cut off', async () => {
    expect(await cuesIn('village', '0 500,200 2000')).toEqual([]);
  });

  test('a spur with two waypoints on it is cut off', async () => {
    expect(await cuesIn('village', '0 500,60 500,200 2000')).toEqual([]);
  });

  test('a spur of 400 m to a waypoint is ridden', async () => {
    const { distanceM } = await plan('village', '0 1000,400 2000');
    expect(distanceM).toBeCloseTo(2800, -1);
  });

  test('a route that is only a short way out and back is kept', async () => {
    expect((await plan('village', '0 200 0')).distanceM).toBeCloseTo(400, -1);
  });

  test('a village picked by name means that road', async () => {
    expect(await cuesVia(await pickedByName('Ashby'))).toEqual([]);
  });

  test('a planned stop keeps its spur, and is a cue', async () => {
    const { id, lat, lng } = await server.context.db
      .selectFrom('pois')
      .selectAll()
      .executeTakeFirstOrThrow();
    expect(await cuesVia({ lat, lng, poiId: id })).toEqual([
      'Turn left onto Short Close',
      'Stop at The Old Forge',
      'Turn back onto Short Close',
      'Turn left onto Through Road',
    ]);
  });
});
