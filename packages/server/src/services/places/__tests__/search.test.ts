import type { Place } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { loadTinyFeatures } from '../../../../dev/testing/maps/features';
import { at } from '../../../../dev/testing/maps/tinyMaps';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { roadsAround } from '../roads';

const server = await startTestServer();
const { api } = await newRider(server);

await loadTinyFeatures(server.context, map => {
  const street = (name: string, east: number, north: number) =>
    map.way(
      [
        [east, north],
        [east + 400, north],
      ],
      { highway: 'residential', name }
    );
  const onMillRoad = { 'addr:street': 'Mill Road', 'addr:postcode': 'AB1 2CD' };

  map.node([0, 50], { place: 'town', name: 'Ashcombe' });
  map.node([2500, 50], { place: 'village', name: 'Alder' });
  map.node([9000, 50], { place: 'village', name: 'Foxhill' });
  street('Mill Road', 0, 0);
  street('Mill Road', 400, 0);
  street('Mill Road', 2500, 0);
  street('Mill Road', 9000, 0);
  street("St. Mary's Street", 0, 900);
  street('Mühlenstraße', 0, 1200);
  street('Foxhill Lane', 0, 1500);
  map.building([100, 20], { ...onMillRoad, 'addr:housenumber': '5' });
  map.building([200, 20], { ...onMillRoad, 'addr:housenumber': '5a' });
  map.node([300, 20], { ...onMillRoad, 'addr:housenumber': '52' });
  map.building([400, 20], { ...onMillRoad, 'addr:housename': 'Rose Cottage' });
  map.node([9100, 30], { amenity: 'cafe', name: 'Crème & Crank' });
  map.node([9000, 600], {
    'addr:housename': 'Arndale',
    'addr:city': 'Ashcombe',
  });
  map.node([9200, 400], { railway: 'station', name: 'Foxhill' });
});

async function search(q: string, near = {}): Promise<Place[]> {
  const { body } = await api
    .get('/places')
    .query({ q, ...near })
    .expect(200);
  return body.items;
}

async function labelAt(east: number, north: number) {
  const { body } = await api
    .get('/places/label')
    .query(at(east, north))
    .expect(200);
  return body.label;
}

test.each([
  ['case', '5 MILL ROAD', '5 Mill Road, Ashcombe'],
  ['word order', 'ashcombe, mill road 5', '5 Mill Road, Ashcombe'],
  ['an abbreviation', '52 mill rd', '52 Mill Road, Ashcombe'],
  ['a spaced house letter', '5 A mill road', '5a Mill Road, Ashcombe'],
  ['both meanings of "st"', 'saint marys st', "St. Mary's Street, Ashcombe"],
  ['a curly apostrophe', 'St Mary’s', "St. Mary's Street, Ashcombe"],
  ['missing accents', 'creme and crank', 'Crème & Crank, Foxhill'],
  ['a German abbreviation', 'muhlenstr. ashcombe', 'Mühlenstraße, Ashcombe'],
  ['an unfinished word', 'rose cot', 'Rose Cottage, Mill Road, Ashcombe'],
  ['a spaced postcode', 'AB1 2CD', 'AB1 2CD, Ashcombe'],
  ['an unspaced postcode', 'ab12cd', 'AB1 2CD, Ashcombe'],
  ['a space in a name', 'fox hill', 'Foxhill'],
  ['a missing space', 'RoseCottage', 'Rose Cottage, Mill Road, Ashcombe'],
  ['two missing spaces', 'stmarysstreet', "St. Mary's Street, Ashcombe"],
  ['a dropped letter', 'ashcome', 'Ashcombe'],
  ['swapped letters', 'rsoe cottage', 'Rose Cottage, Mill Road, Ashcombe'],
  ['two typos in a long word', 'muehlenstrase', 'Mühlenstraße, Ashcombe'],
  ['an unmapped house', '99 mill road foxhill', 'Mill Road, Foxhill'],
])('search forgives %s', async (_, typed, label) => {
  expect((await search(typed))[0]?.label).toBe(label);
});

test('a village comes before what is named after it', async () => {
  expect((await search('foxhill'))[0]?.kind).toBe('village');
});

test('a place can be asked for by its sort', async () => {
  expect((await search('foxhill station'))[0]?.kind).toBe('station');
});

test("a town's own street comes before its neighbour's", async () => {
  expect((await search('mill road ashcombe'))[0]?.label).toBe(
    'Mill Road, Ashcombe'
  );
});

test('streets of one name are listed once a town, nearest first', async () => {
  const places = await search('mill road', at(8000, 0));
  expect(places.map(place => place.label)).toEqual([
    'Mill Road, Foxhill',
    'Mill Road, Alder',
    'Mill Road, Ashcombe',
  ]);
});

test.each([
  '',
  '  ',
  'xyzzy',
  "') | !(:* \\",
  '%_',
  'https://maps.example/Foxhill',
])('%j finds nothing', async typed => {
  expect(await search(typed)).toEqual([]);
});

test('a point beside a house takes its address', async () => {
  expect(await labelAt(105, 5)).toBe('5 Mill Road, Ashcombe');
});

test('a point away from houses takes its street', async () => {
  expect(await labelAt(700, -100)).toBe('Mill Road, Ashcombe');
});

test('a point in open country has no label', async () => {
  expect(await labelAt(6000, 3000)).toBeNull();
});

test('an empty latitude is refused, not read as the equator', async () => {
  const { body } = await api.get('/places/label?lat=&lng=8').expect(400);
  expect(body.error.details.field).toBe('lat');
});

test('the roads around a point come with class, name and line', async () => {
  expect(await roadsAround(server.context, at(200, 900), 100)).toMatchObject([
    { name: "St. Mary's Street", roadClass: 'street', points: { length: 2 } },
  ]);
});

test.each([
  '50.7003, -1.2945',
  '(50.7003, −1.2945)',
  '50,7003; -1,2945',
  '50.7003° N, 1.2945° W',
  'N50 42.018 W1 17.670',
  `50°42'01.1"N 1°17'40.2"W`,
  'geo:50.7003,-1.2945',
  'https://www.google.com/maps/@50.7003,-1.2945,17z',
  'https://www.google.com/maps/place/Quay/@50.71,-1.28,15z/data=!3d50.7003!4d-1.2945',
  'https://maps.google.com/?q=50.7003%2C-1.2945',
  'https://maps.apple.com/?ll=50.7003,-1.2945',
  'https://www.openstreetmap.org/?mlat=50.7003&mlon=-1.2945#map=17/50.71/-1.28',
  'SOS from Maya: I need help on my bike ride.\nMy position at 10:42: 50.70030, -1.29450',
])('%j is read as a position', async typed => {
  expect(await search(typed)).toMatchObject([
    { lat: expect.closeTo(50.7003, 4), lng: expect.closeTo(-1.2945, 4) },
  ]);
});

test('a café that is found says which stop it is', async () => {
  const [{ poiId }] = await search('creme and crank');
  expect((await api.get(`/pois/${poiId}`)).body.name).toBe('Crème & Crank');
});

test('a house in a village is labelled with it, not with its post town', async () => {
  expect(await labelAt(9000, 600)).toBe('Arndale, Foxhill');
});
