import {
  decodeLine,
  distancesAlong,
  encodeLine,
  metresBetween,
} from '@softpedal/shared';
import { describe, expect, test } from 'vitest';
import { at, importTinyMap } from '../../../../dev/testing/maps/tinyMaps';
import { parseSpots } from '../../../../dev/testing/maps/planningCases';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

// Each case has roads of its own, this far north of the origin.
const STEPS = 0;
const CYCLEWAY = 3000;
const ONE_WAY = 6000;
const CONTRAFLOW = 9000;
const ROUGH = 12_000;
const GRAVEL = 15_000;
const CROSSROADS = 18_000;
const WOBBLES = 21_000;
const SLOPE = 24_000;
const TUNNEL = 27_000;
const BRIDGE = 30_000;
const HILL = 33_000;
const VOIDS = 36_000;

const between = (before, middle, after) => east => {
  if (east < 700) return before;
  return east < 1300 ? middle : after;
};
const PROFILES = {
  [WOBBLES]: east => (Math.floor(east / 200) % 2 ? 104 : 100),
  [SLOPE]: east => Math.min(200, Math.max(100, 50 + east / 10)),
  [TUNNEL]: between(500, 900, 520),
  [BRIDGE]: between(100, 20, 100),
  [HILL]: between(100, 160, 100),
  [VOIDS]: between(100, null, 110),
};

const server = await startTestServer();
const rider = await newRider(server);
await importTinyMap(
  server,
  map => {
    const way = (north, text, tags = {}) =>
      map.way(parseSpots(north, text), { highway: 'residential', ...tags });
    const approaches = (north, gapM) => {
      way(north, '-300 0');
      way(north, `${gapM} ${gapM + 300}`);
    };
    map.node([0, 0], { place: 'town', name: 'Tiny Vale' });

    approaches(STEPS, 224);
    way(STEPS, '0 224', { highway: 'steps' });
    way(STEPS, '0 0,140 224,140 224');

    approaches(CYCLEWAY, 1000);
    way(CYCLEWAY, '0 1000', { highway: 'primary' });
    way(CYCLEWAY, '0 0,100 1000,100 1000', { highway: 'cycleway' });

    way(ONE_WAY, '100 0', { oneway: 'yes' });
    way(CONTRAFLOW, '100 0', { oneway: 'yes', 'oneway:bicycle': 'no' });
    for (const north of [ONE_WAY, CONTRAFLOW])
      way(north, '0 0,400 100,400 100');

    approaches(ROUGH, 3000);
    way(ROUGH, '0 40', { highway: 'steps' });
    way(ROUGH, '40 500', { surface: 'gravel' });
    way(ROUGH, '500 800', { surface: 'dirt' });
    map.way(parseSpots(ROUGH, '800 3000'), { route: 'ferry', bicycle: 'yes' });

    way(GRAVEL, '0 1000', { surface: 'gravel' });
    way(GRAVEL, '0 0,300 1000,300 1000');

    way(CROSSROADS, '0 300 1000 2000', { name: 'Long Lane' });
    way(CROSSROADS, '1000,-500 1000 1000,500', { name: 'Mill Road' });
    way(CROSSROADS, '300 300,60', { highway: 'service', service: 'driveway' });

    for (const north of [WOBBLES, SLOPE, HILL, VOIDS]) way(north, '0 2000');
    for (const north of [TUNNEL, BRIDGE]) approaches(north, 2000);
    way(TUNNEL, '0 2000', { tunnel: 'yes' });
    way(BRIDGE, '0 2000', { bridge: 'yes' });
  },
  ([east, north]) => {
    const profile = PROFILES[Math.round(north / 3000) * 3000];
    return profile ? profile(east) : 100;
  }
);

const ask = waypoints => rider.api.post('/routes/plan').send({ waypoints });
const through = (north, text) =>
  parseSpots(north, text).map(spot => at(...spot));
const plan = async (north, text) =>
  (await ask(through(north, text)).expect(200)).body;
const manoeuvres = ({ steps }) => steps.map(step => step.manoeuvre);
const about = metres => expect.closeTo(metres, -1);

test('504 m of street beat 224 m of steps', async () => {
  expect((await plan(STEPS, '0 224')).distanceM).toEqual(about(504));
});

test('1.2 km of cycleway beat 1 km of main road', async () => {
  expect((await plan(CYCLEWAY, '0 1000')).distanceM).toEqual(about(1200));
});

test('a rider passing through turns off for the cycleway too', async () => {
  expect((await plan(CYCLEWAY, '-200 1200')).distanceM).toEqual(about(1600));
});

test('a one-way street is not ridden backwards', async () => {
  expect((await plan(ONE_WAY, '0 100')).distanceM).toEqual(about(900));
});

test('a one-way street that exempts bicycles is ridden both ways', async () => {
  expect((await plan(CONTRAFLOW, '0 100')).distanceM).toEqual(about(100));
});

test('a longer paved road beats a gravel one', async () => {
  expect((await plan(GRAVEL, '0 1000')).distanceM).toEqual(about(1600));
});

test('steps, unpaved stretches and ferries are each noted once', async () => {
  expect((await plan(ROUGH, '-100 300 3100')).notes).toEqual([
    { kind: 'steps', alongM: about(100), distanceM: about(40) },
    { kind: 'unpaved', alongM: about(140), distanceM: about(760) },
    { kind: 'ferry', alongM: about(900), distanceM: about(2200) },
  ]);
});

test.each([
  ['heights that alternate by 4 m', WOBBLES, '0 2000', 0],
  ['a gentle slope from 100 to 200 m', SLOPE, '0 2000', 100],
  ['a tunnel from 500 to 520 m under a 900 m hill', TUNNEL, '-200 2200', 20],
  ['a tunnel with a waypoint inside it', TUNNEL, '-200 1000 2200', 20],
  ['a bridge over a valley', BRIDGE, '-200 2200', 0],
  ['a straight road over a 60 m hill', HILL, '0 2000', 60],
  ['a road across a void in the terrain', VOIDS, '0 2000', 10],
])('the climb of %s is right', async (_, north, text, gainM) => {
  expect((await plan(north, text)).gainM).toBe(gainM);
});

test('the figures and heights fit the line', async () => {
  const route = await plan(SLOPE, '0 700 2000');
  const distances = distancesAlong(decodeLine(route.polyline));
  expect(route.elevations).toHaveLength(distances.length);
  expect(route.distanceM).toBe(Math.round(distances.at(-1)));
  expect(route.estSeconds).toBe(360 + 600);
});

test('a step has its manoeuvre, road and place on the line', async () => {
  expect((await plan(CROSSROADS, '0 1000,400')).steps[1]).toEqual({
    instruction: 'Turn left onto Mill Road',
    manoeuvre: 'left',
    roadName: 'Mill Road',
    alongM: about(1000),
    distanceM: about(400),
  });
});

test('a waypoint on the way adds no cue', async () => {
  expect(manoeuvres(await plan(CROSSROADS, '0 600 2000'))).toEqual([
    'start',
    'arrive',
  ]);
});

test('a turn is cued when a waypoint lies on its junction', async () => {
  const route = await plan(CROSSROADS, '0 1000 1000,-400');
  expect(manoeuvres(route)).toEqual(['start', 'right', 'arrive']);
});

test('the far end of an out-and-back is cued', async () => {
  const route = await plan(CROSSROADS, '0 700 0');
  expect(manoeuvres(route)).toEqual(['start', 'uTurn', 'arrive']);
});

test('a tap beside a street does not lead up a driveway', async () => {
  expect((await plan(CROSSROADS, '0 305,30 700')).distanceM).toEqual(
    about(700)
  );
});

test('a waypoint tapped twice changes nothing', async () => {
  expect(await plan(CROSSROADS, '0 700 700')).toEqual(
    await plan(CROSSROADS, '0 700')
  );
});

test('a route ends on the road, not at a waypoint in a field', async () => {
  const end = decodeLine((await plan(HILL, '0 1000,480')).polyline).at(-1);
  expect(metresBetween(end, at(1000, HILL))).toBeLessThan(3);
});

test.each([
  ['520 m from a road', at(1000, HILL + 520)],
  ['at sea on a ferry’s line', at(1900, ROUGH)],
  ['on the other side of the earth', { lat: -41, lng: 174 }],
  ['at the pole', { lat: 90, lng: 180 }],
])('a waypoint %s is marked, and the area named', async (_, waypoint) => {
  const { body } = await ask([at(0, HILL), waypoint]).expect(422);
  expect(body.error).toMatchObject({
    code: 'waypoint_off_map',
    details: { waypointIndex: 1, area: 'Tiny Vale' },
  });
});

test('roads that do not meet give no route, not a straight line', async () => {
  const { body } = await ask([at(0, HILL), at(900, HILL), at(0, SLOPE)]);
  expect(body.error).toMatchObject({
    code: 'no_route',
    details: { waypointIndex: 2 },
  });
});

test('waypoints that are all in one place give no route', async () => {
  const { body } = await ask(through(HILL, '500 500'));
  expect(body.error.code).toBe('no_route');
});

test('a hundred waypoints are planned', async () => {
  const route = await plan(HILL, '0 1000 '.repeat(50).trim());
  expect(route.distanceM).toBeCloseTo(99_000, -3);
});

test('a route over 1,000 km is refused', async () => {
  const thereAndBack = [at(0, STEPS), at(0, VOIDS)];
  const { body } = await ask(Array(20).fill(thereAndBack).flat());
  expect(body.error.code).toBe('route_too_long');
});

test('terrain heights are null in a void and off the map', async () => {
  const points = [
    at(1000, HILL),
    at(1000, VOIDS),
    at(20_000, 0),
    { lat: -41, lng: 174 },
  ];
  expect(
    await server.context.maps.heightsAlong(encodeLine(points), 'ana')
  ).toEqual([160, null, null, null]);
});

describe('ways for a rider on the road', () => {
  const from = at(300, GRAVEL + 300);
  const askWays = (...targets) =>
    rider.api.post('/routes/ways').send({ from, targets });

  test('each target gets its way, or null when no road leads there', async () => {
    const { body } = await askWays(
      at(500, GRAVEL + 300),
      { lat: 0, lng: 0 },
      at(-2000, GRAVEL)
    );
    expect(body.ways).toMatchObject([
      { distanceM: expect.closeTo(200, -1) },
      null,
      null,
    ]);
  });

  test('a way arrives in the direction that was asked for', async () => {
    const { body } = await askWays({ ...at(500, GRAVEL + 300), heading: 270 });
    const [before, last] = decodeLine(body.ways[0].polyline).slice(-2);
    expect(last.lng).toBeLessThan(before.lng);
  });

  test('more than eight targets are refused', async () => {
    await askWays(...Array(9).fill(from)).expect(400);
  });
});
