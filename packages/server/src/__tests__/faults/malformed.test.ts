import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, importTinyMap } from '../../../dev/testing/maps/tinyMaps';
import { picture, upload, wavBytes } from '../../../dev/testing/media';
import { aacBytes } from '../../../dev/testing/inputs/mpeg4';
import { newRider } from '../../../dev/testing/riders';
import { lineSamples, press, rideUnderway } from '../../../dev/testing/rides';
import { gpxOf, gpxTrack, importRoute } from '../../../dev/testing/routes';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import { declaredRoutes } from '../declaredRoutes';
import { goodFields, goodPath } from './goodCalls';
import { startWorkerProcess } from '../../workers/workerProcess';

const server = await startTestServer({
  mailer: { send: async () => undefined },
  // Every route is called here, so its task also runs in a real worker.
  startWorker: startWorkerProcess,
});
await importTinyMap(server, map => {
  map.way(
    [
      [0, 0],
      [1000, 0],
    ],
    { highway: 'residential', name: 'Harbour Road' }
  );
  map.node([500, 20], { amenity: 'cafe', opening_hours: 'Mo-Su 09:00-17:00' });
});

const ROUTES = ['open', 'signedIn'].flatMap(kind =>
  declaredRoutes(server.context, kind)
);
const TAKES_A_FORM = 'post /media';
const VALUES_A_FIELD = 4;

const ODD_SHAPES = [null, true, [], [null], {}, { length: 1e9 }];
const ODD_NUMBERS = [
  -1,
  0,
  0.5,
  90,
  -180,
  5e-324,
  1e-200,
  2 ** 31,
  8e15,
  1e308,
];
const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  '\u0301',
  `'"%_\\:*&|!(<`,
  'constructor',
  '~'.repeat(79),
  '🚲'.repeat(300),
  '0000-01-01T00:00:00Z',
  '2199-12-31T23:59:59.9999999-23:59',
  '00000000-0000-0000-0000-000000000000',
];
const ODD_VALUES = [...ODD_SHAPES, ...ODD_NUMBERS, ...ODD_TEXTS];

/** Copies of the value, in each of which one field, at any depth, is `odd`. */
function spoil(value, odd) {
  if (value === null || typeof value !== 'object') return [];
  return Object.keys(value).flatMap(key =>
    [odd, ...spoil(value[key], odd)].map(spoilt =>
      Object.assign(structuredClone(value), { [key]: spoilt })
    )
  );
}

function someOddValues(seed) {
  const some = fc.subarray(ODD_VALUES, {
    minLength: VALUES_A_FIELD,
    maxLength: VALUES_A_FIELD,
  });
  return fc.sample(some, { seed, numRuns: 1 })[0];
}

test.each(ROUTES)('%s answers odd fields without a fault', async route => {
  const [method, pattern] = route.split(' ');
  const [me, other] = [await newRider(server), await newRider(server)];
  const path = await goodPath(pattern, me, other);
  const call = fields =>
    method === 'get'
      ? me.api.get(path).query(fields)
      : me.api[method](path).send(fields);

  const good = goodFields(route, me, other);
  const { status } = await call(good);
  expect(status).toBeLessThan(500);
  if (route !== TAKES_A_FORM) expect(status, 'its good call').not.toBe(400);

  for (const odd of someOddValues(ROUTES.indexOf(route))) {
    for (const fields of spoil(good, odd)) {
      // Under an id that is known, the call would pass as a repeat.
      if (good.id && fields.id === good.id) fields.id = randomUUID();
      const { status } = await call(fields);
      expect.soft(status, JSON.stringify(fields)).toBeLessThan(500);
    }
  }
});

test.each(['%00', '%ff', "'"])(
  'no route faults on %s in its path',
  async part => {
    const { api } = await newRider(server);
    for (const route of ROUTES.filter(route => route.includes(':'))) {
      const [method, pattern] = route.split(' ');
      const { status } = await api[method](pattern.replace(/:\w+/g, part));
      expect([400, 404], route).toContain(status);
    }
  }
);

test.each(['', '[]', '{"id":'])(
  'no route faults on the body "%s"',
  async body => {
    const { api, id } = await newRider(server);
    for (const route of ROUTES.filter(route => route.startsWith('p'))) {
      const [method, pattern] = route.split(' ');
      const { status } = await api[method](pattern.replace(/:\w+/g, id))
        .type('json')
        .send(body);
      expect(status, route).toBeLessThan(500);
    }
  }
);

test.each([[2 ** 31], [-1], ['\0'], ['2199-12-31T23:59:59-23:59']])(
  'no list faults on a cursor made up around %j',
  async value => {
    const [me, other] = [await newRider(server), await newRider(server)];
    const cursor = Buffer.from(JSON.stringify([value, me.id])).toString(
      'base64url'
    );
    for (const route of ROUTES) {
      const fields = goodFields(route, me, other);
      if (!('cursor' in fields)) continue;
      const path = await goodPath(route.split(' ')[1], me, other);
      const { status } = await me.api.get(path).query({ ...fields, cursor });
      expect.soft(status, route).toBeLessThan(500);
    }
  }
);

test('odd numbers in frames still leave a ride that can be finished', async () => {
  const rider = await newRider(server);
  const ride = await rideUnderway(rider);
  const fields = ['t', 'lat', 'lng', 'speedKmh', 'powerW', 'ele', 'accuracyM'];
  const line = lineSamples(ODD_NUMBERS.length * fields.length);
  for (const odd of ODD_NUMBERS) {
    const phone = await connect(server, rider);
    for (const field of fields) {
      const sample = { ...line.shift(), [field]: odd };
      phone.send({ type: 'location', rideId: ride.id, sample });
    }
    await phone.roundTrip();
  }
  expect((await press(rider, ride, 'finish')).myDistanceM).toBeGreaterThan(0);
});

const uploadVoice = (rider, bytes) => upload(rider, bytes, { kind: 'voice' });
const GPX = Buffer.from(gpxOf(gpxTrack([at(0, 0), at(500, 0), at(1000, 0)])));

test.each([
  ['GPX file', GPX, importRoute],
  ['PNG', await picture().png().toBuffer(), upload],
  ['WebP', await picture().webp().toBuffer(), upload],
  ['JPEG', await picture().jpeg().toBuffer(), upload],
  ['WAV', wavBytes(0.001), uploadVoice],
  ['AAC', aacBytes(1), uploadVoice],
])('a damaged %s is either taken or refused', async (_name, whole, send) => {
  const rider = await newRider(server);
  const change = fc.tuple(fc.nat(whole.length - 1), fc.nat(255));
  const isAnswered = fc.asyncProperty(
    fc.array(change, { maxLength: 4 }),
    async changes => {
      const bytes = Buffer.from(whole);
      for (const [index, value] of changes) bytes[index] = value;
      expect((await send(rider, bytes)).status).toBeLessThan(500);
    }
  );
  await fc.assert(isAnswered, { seed: 1, numRuns: 25 });
});
