import { decodeLine, roadMixOf } from '@softpedal/shared';
import { beforeAll, describe, expect, test } from 'vitest';
import { cityCrossing, importSampleCity } from '../../../../dev/sampleCity';
import { importSampleRegion, samplePlace } from '../../../../dev/sampleRegion';
import { newGroup } from '../../../../dev/testing/groups';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const rider = await newRider(server);

const ask = wish =>
  rider.api.post('/routes/loops').send({
    start: samplePlace('Port Merrow'),
    distanceM: 35_000,
    startsAt: '2027-01-16T09:00:00Z',
    ...wish,
  });
const find = async wish => (await ask(wish).expect(200)).body.items;

const pointsOf = ({ polyline }) =>
  decodeLine(polyline).map(({ lat, lng }) => `${lat},${lng}`);

function likenessOf(loop, other) {
  const theirs = new Set(pointsOf(other));
  const ours = pointsOf(loop);
  return ours.filter(point => theirs.has(point)).length / ours.length;
}

describe.each([
  [
    'in a city',
    context => importSampleCity(context, 10_000),
    cityCrossing(5, 5),
    20_000,
  ],
  [
    'on the sample island',
    importSampleRegion,
    samplePlace('Port Merrow'),
    35_000,
  ],
])('%s', (_, importMap, start, distanceM) => {
  let loops;
  beforeAll(async () => {
    await importMap(server.context);
    loops = await find({ start, distanceM });
  });

  test('three loops are offered, each named for a place of its own', () => {
    expect(new Set(loops.map(loop => loop.name.split(' by ')[1])).size).toBe(3);
  });

  test('the best is within 5% of the length', () => {
    expect(Math.abs(loops[0].distanceM / distanceM - 1)).toBeLessThan(0.05);
  });

  test('the best rides hardly any road twice', () => {
    const points = pointsOf(loops[0]);
    expect(new Set(points).size / points.length).toBeGreaterThan(0.9);
  });

  test('the best keeps off main roads', () => {
    expect(roadMixOf(loops[0].stretches).mainRoad).toBeLessThan(
      0.07 * distanceM
    );
  });

  test('none takes the ferry', () => {
    expect(
      loops.flatMap(loop => loop.notes).map(note => note.kind)
    ).not.toContain('ferry');
  });

  test('each has its café between 40 and 70% of the way', () => {
    const shares = loops.map(loop => loop.stop.alongM / loop.distanceM);
    expect(shares.filter(share => share < 0.4 || share > 0.7)).toEqual([]);
  });

  test('the best has a café that is known to be open', () => {
    expect(loops[0].stop.opening.state).toBe('open');
  });

  test('a loop’s waypoints plan to the same line and cues', async () => {
    const [loop] = loops;
    const { waypoints } = loop;
    const { body } = await rider.api.post('/routes/plan').send({ waypoints });
    expect(loop).toMatchObject(body);
  });

  test('others are unlike those that were seen', async () => {
    const unlike = loops.map(loop => loop.polyline);
    const [other] = await find({ start, distanceM, seed: 1, unlike });
    expect(
      Math.max(...loops.map(loop => likenessOf(other, loop)))
    ).toBeLessThan(0.85);
  });
});

// The sample island is still imported.

test('a hilly loop climbs more than a flat one', async () => {
  const [flat] = await find({ hills: 'flat' });
  const [hilly] = await find({ hills: 'hilly' });
  expect(hilly.gainM).toBeGreaterThan(1.3 * flat.gainM);
});

test('at night no closed café is chosen', async () => {
  const loops = await find({ startsAt: '2027-01-16T22:00:00Z' });
  expect(
    new Set(loops.map(loop => loop.stop?.opening.state ?? 'unknown'))
  ).toEqual(new Set(['unknown']));
});

test('a café that my group knows is preferred', async () => {
  const loops = await find();
  const { stop } = loops.find(loop => loop.stop.id !== loops[0].stop.id);
  const path = `/pois/${stop.id}/notes/${(await newGroup(rider)).id}`;
  await rider.api.put(path).send({ seats: 20 }).expect(200);
  const [best] = await find();
  await rider.api.delete(path).expect(204);
  expect(best.stop.id).toBe(stop.id);
});

test('a loop can be had without a café', async () => {
  const [loop] = await find({ withStop: false });
  expect(loop).toMatchObject({ stop: null, fitsLength: true });
});

test.each([
  ['longer', 200_000, samplePlace('Port Merrow')],
  ['shorter', 6000, samplePlace('Tarnhead')],
])(
  'for a loop %s than the roads allow, the nearest is offered',
  async (_, distanceM, start) => {
    const [loop] = await find({ start, distanceM });
    expect(loop.fitsLength).toBe(false);
  }
);

test('a far shorter loop is not offered beside one that fits', async () => {
  const loops = await find({ distanceM: 62_000 });
  expect(new Set(loops.map(loop => loop.fitsLength))).toEqual(new Set([true]));
});

test('a start off the map is refused, and the area named', async () => {
  const { body } = await ask({ start: { lat: -41, lng: 174 } }).expect(422);
  expect(body.error.details.area).toBe('Isle of Merrow');
});
