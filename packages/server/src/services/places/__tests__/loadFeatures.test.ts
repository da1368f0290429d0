import type { Poi } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import type { Drawing } from '../../../../dev/sampleRegion/drawing';
import { encodePbf } from '../../../../dev/sampleRegion/encodePbf';
import {
  loadExtractBytes,
  loadTinyFeatures,
} from '../../../../dev/testing/maps/features';
import { at, tinyMap } from '../../../../dev/testing/maps/tinyMaps';
import { newRider, type TestRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { inTransaction } from '../../../db/database';

const server = await startTestServer();
const { context } = server;
const rider = await newRider(server);

function drawRoad(map: Drawing) {
  map.way(
    [
      [0, 0],
      [2000, 1000],
    ],
    { highway: 'tertiary' }
  );
}

function drawVale(map: Drawing) {
  drawRoad(map);
  map.way(
    [
      [0, 0],
      [-9000, 0],
    ],
    { route: 'ferry' }
  );
  map.node([10, 10], { place: 'village', name: 'Alder' });
  map.node([1900, 900], { place: 'town', name: 'Ashcombe' });
  map.building([100, 0], {
    amenity: 'cafe',
    name: 'The Old Forge',
    'addr:street': 'Mill Road',
    'contact:phone': '+44 1632 960001; +44 1632 960002',
  });
  map.node([200, 0], { amenity: 'restaurant' });
  map.node([300, 0], { amenity: 'drinking_water' });
  map.node([400, 0], { shop: 'bicycle' });
  map.node([500, 0], { tourism: 'picnic_site' });
  map.node([600, 0], { amenity: 'cafe', access: 'private' });
}

async function stopsFor({ api }: TestRider): Promise<Poi[]> {
  return (await api.get('/pois').query(at(0, 0)).expect(200)).body.items;
}

beforeEach(async () => {
  await loadTinyFeatures(context, drawVale);
});

test('every category of public stop is loaded', async () => {
  const stops = await stopsFor(rider);
  expect(stops.map(stop => stop.category)).toEqual([
    'cafe',
    'restaurant',
    'water',
    'bikeShop',
    'rest',
  ]);
});

test('a café drawn as a building stands at its middle, with its details', async () => {
  expect((await stopsFor(rider))[0]).toMatchObject({
    name: 'The Old Forge',
    address: 'Mill Road, Alder',
    phone: '+44 1632 960001',
    distanceM: 100,
  });
});

test('the region reaches as far as its roads, not its ferries', async () => {
  const { bounds } = await loadTinyFeatures(context, drawVale);
  expect(bounds.west).toBeCloseTo(at(0, 0).lng, 5);
  expect(bounds.north).toBeCloseTo(at(2000, 1000).lat, 5);
});

test('a region is named after the outline that fits its roads', async () => {
  const { name } = await loadTinyFeatures(context, map => {
    drawVale(map);
    map.way(
      [
        [-90, -90],
        [2100, -90],
        [2100, 1100],
        [-90, -90],
      ],
      { place: 'island', name: 'Gull Island' }
    );
  });
  expect(name).toBe('Gull Island');
});

test('a region with no outline is named after its largest town', async () => {
  expect((await loadTinyFeatures(context, drawVale)).name).toBe('Ashcombe');
});

test('two towns of one name each keep their High Street', async () => {
  await loadTinyFeatures(context, map => {
    for (const east of [0, 20_000]) {
      map.node([east, 50], { place: 'town', name: 'Newport' });
      map.way(
        [
          [east, 0],
          [east + 300, 0],
        ],
        { highway: 'residential', name: 'High Street' }
      );
    }
  });
  const { body } = await rider.api.get('/places?q=high+street').expect(200);
  expect(body.items).toHaveLength(2);
});

test('stops keep their ids from one import to the next', async () => {
  const ids = async () => (await stopsFor(rider)).map(stop => stop.id);
  const before = await ids();
  await loadTinyFeatures(context, drawRoad);
  await loadTinyFeatures(context, drawVale);
  expect(await ids()).toEqual(before);
});

test('another region keeps a saved stop, for the rider who saved it alone', async () => {
  const fan = await newRider(server);
  const [forge] = await stopsFor(fan);
  await fan.api.put(`/pois/${forge!.id}/saved`).expect(200);
  await loadTinyFeatures(context, drawRoad);
  expect(await stopsFor(fan)).toMatchObject([
    { id: forge!.id, savedBy: fan.id },
  ]);
  expect(await stopsFor(rider)).toEqual([]);
});

test('search answers from the old region until an import commits', async () => {
  await inTransaction(context, async importing => {
    await loadTinyFeatures(importing, drawRoad);
    const { body } = await rider.api.get('/places?q=ashcome').expect(200);
    expect(body.items).toMatchObject([{ label: 'Ashcombe' }]);
  });
});

const whole = encodePbf(tinyMap(drawVale).drawing);

test.each([
  ['cut short', whole.subarray(0, -20)],
  ['damaged', Buffer.from(whole).fill(7, whole.length - 40)],
  ['a web page', Buffer.from('<html>Not found</html>')],
])('a file that is %s is named, and changes nothing', async (_, bytes) => {
  await expect(loadExtractBytes(context, bytes)).rejects.toThrow(
    'Cannot read tiny.osm.pbf'
  );
  expect(await stopsFor(rider)).toHaveLength(5);
});

test('an extract with no roads is refused', async () => {
  await expect(
    loadTinyFeatures(context, map => map.node([0, 0], { amenity: 'cafe' }))
  ).rejects.toThrow('tiny.osm.pbf holds no roads.');
});
